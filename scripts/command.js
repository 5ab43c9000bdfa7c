import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fromRoot } from './paths.js';

/** Something the developer can put right, shown as one line with no stack trace. */
export class SetupProblem extends Error {}

const isMistake = (error) =>
  error instanceof SetupProblem || String(error.code).startsWith('ERR_PARSE_ARGS');

const cleanUps = [];

/** Registers work to do when the command ends, however it ends. The last registered runs first. */
export const onShutdown = (cleanUp) => cleanUps.unshift(cleanUp);

/** Runs a program to its end, and throws if it fails. */
export async function run(program, args, { env, stdio = 'inherit' } = {}) {
  const child = spawn(program, args, { cwd: fromRoot(), stdio, env: { ...process.env, ...env } });
  onShutdown(() => child.kill('SIGINT'));
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new SetupProblem(`${program} ${args[0]} failed.`);
}

export const untilInterrupted = () => new Promise(() => {});

/** Runs a script's work until it ends or is interrupted, then stops all that it started. */
export async function command(work) {
  const interrupted = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  try {
    process.exitCode = await Promise.race([work().then(() => 0), interrupted]);
  } catch (error) {
    console.error(isMistake(error) ? error.message : error);
    process.exitCode = 1;
  }
  while (cleanUps.length > 0) await cleanUps.shift()();
  process.exit();
}
