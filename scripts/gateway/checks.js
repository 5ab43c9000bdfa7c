import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { MINUTE, SECOND } from '@muster/domain/time';
import { Webhook } from 'standardwebhooks';
import { outcomeSchema, sendSigned } from '../../functions/delivery/gateway.js';

const TEXT = 'This is a test of Muster’s gateway.';

const PUSH = {
  memberId: 'check',
  devices: [],
  title: 'Muster',
  body: TEXT,
  data: { companyId: 'check', id: 'check', kind: 'messages', path: '/' },
  tag: 'check',
  channel: 'messages',
  urgency: 'active',
  badge: null,
};

async function fetchAnswer(request) {
  const response = await sendSigned(request);
  if (response.status === 401)
    throw new Error('It refused a true signature. Do both sides have the same GATEWAY_SECRET?');
  if (!response.ok) throw new Error(`It answered with the status ${response.status}.`);
  const answer = await response.json().catch((cause) => {
    throw new Error('Its answer is not JSON.', { cause });
  });
  const { value, error } = outcomeSchema.required().validate(answer);
  if (error) throw new Error(`In its answer, ${error.message}.`);
  return value;
}

const newPush = () => ({ type: 'push', data: PUSH, id: randomUUID() });

async function expectRefusal(forgery) {
  const response = await sendSigned({ ...newPush(), ...forgery });
  if (response.ok) throw new Error(`It answered ${response.status}. Answer 401, and send nothing.`);
  if (!(await sendSigned(newPush())).ok)
    throw new Error('This cannot be told while it refuses a true request too.');
}

async function expectReport(reports, { id, providerRef }, patience) {
  const signal = AbortSignal.timeout(patience);
  const own = () => reports.taken.filter((report) => report.id === id);
  while (!own().some(({ status }) => status !== 'queued')) {
    if (reports.refused.length > 0) throw new Error(`A report was refused: ${reports.refused[0]}`);
    await once(reports, 'change', { signal }).catch((cause) => {
      throw new Error(`No final report with the id ${id} came in ${patience / SECOND} s.`, {
        cause,
      });
    });
  }
  if (own().some((report) => report.providerRef && report.providerRef !== providerRef))
    throw new Error('A report has another providerRef than the answer. Was it sent twice?');
}

function dialChecks(type, { phone, reports, patience }) {
  const request = { type, data: { phone, text: TEXT }, id: `alert:check:${randomUUID()}:${type}` };
  let answering;
  const firstAnswer = () => (answering ??= fetchAnswer(request));

  return {
    async [`${type}: it is taken`]() {
      const { status, reason, providerRef } = await firstAnswer();
      if (status === 'failed') throw new Error(`It failed: ${reason ?? 'with no reason'}.`);
      if (!providerRef) throw new Error('Its answer has no providerRef.');
    },
    async [`${type}: a repeat gets the first answer`]() {
      const [first, second] = [await firstAnswer(), await fetchAnswer(request)];
      if (first.providerRef !== second.providerRef)
        throw new Error('It got a new providerRef, so the person is dialled twice.');
    },
    async [`${type}: its end is reported`]() {
      const answer = await firstAnswer();
      if (answer.status === 'queued')
        await expectReport(reports, { ...answer, ...request }, patience);
    },
  };
}

/** Runs each check against `GATEWAY_URL`, and yields its `name` with its `problem` or null. */
export async function* checkGateway(options) {
  const checks = {
    'push: it is taken': () => fetchAnswer(newPush()),
    'a wrong signature is refused': () =>
      expectRefusal({ signer: new Webhook(randomBytes(32).toString('base64')) }),
    'a signature that is 10 minutes old is refused': () =>
      expectRefusal({ time: new Date(Date.now() - 10 * MINUTE) }),
    ...(options.phone && { ...dialChecks('sms', options), ...dialChecks('call', options) }),
  };
  for (const [name, check] of Object.entries(checks)) {
    const problem = await check().then(
      () => null,
      ({ message, cause }) =>
        message === 'fetch failed' ? `No answer: ${cause.message}` : message,
    );
    yield { name, problem };
  }
}
