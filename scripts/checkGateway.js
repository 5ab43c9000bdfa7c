import { parseArgs } from 'node:util';
import { parsePhone } from '@muster/domain/directory/contact';
import { SECOND } from '@muster/domain/time';
import Joi from 'joi';
import { command, onShutdown, SetupProblem } from './command.js';
import { checkGateway } from './gateway/checks.js';
import { listenForReports } from './gateway/reports.js';

const USAGE =
  'Usage: GATEWAY_SECRET=… npm run gateway:check -- <url> [--phone +12015550123] [--host 127.0.0.1] [--port 8787] [--wait 120]';

const OPTIONS = {
  phone: { type: 'string' },
  host: { type: 'string', default: '127.0.0.1' },
  port: { type: 'string', default: '8787' },
  wait: { type: 'string', default: '120' },
};

const settingsSchema = Joi.object({
  GATEWAY_SECRET: Joi.string()
    .replace(/^whsec_/, '')
    .base64(),
  port: Joi.number().port(),
  wait: Joi.number().integer().positive(),
}).unknown();

await command(async () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const phone = values.phone && parsePhone(values.phone);
  if (!URL.canParse(positionals[0]) || !process.env.GATEWAY_SECRET || phone === null)
    throw new SetupProblem(USAGE);
  const { error } = settingsSchema.validate({ ...process.env, ...values });
  if (error) throw new SetupProblem(`${error.message}.\n${USAGE}`);
  [process.env.GATEWAY_URL] = positionals;

  const reports = phone && (await listenForReports({ ...values, port: Number(values.port) }));
  if (reports) onShutdown(reports.close);
  console.log(
    phone
      ? `${phone} gets one SMS and one call. Status reports are awaited at http://${values.host}:${values.port}/`
      : 'Without --phone, calls, SMS, their repeats and their status reports are not checked.',
  );

  let failures = 0;
  const patience = Number(values.wait) * SECOND;
  for await (const { name, problem } of checkGateway({ phone, reports, patience })) {
    console.log(problem ? `FAIL ${name}. ${problem}` : `ok   ${name}`);
    if (problem) failures += 1;
  }
  if (failures > 0) throw new SetupProblem('The gateway breaks the contract in docs/gateway.md.');
});
