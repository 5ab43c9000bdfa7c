// Runs the emulators for as long as its parent stays connected. So they save their data and stop even
// when the parent is killed. It then removes their folder, which is its working directory.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';

const [program, ...args] = process.argv.slice(2);

// In its own process group it gets exactly one interrupt. A second would abort the export.
const child = spawn(program, args, { detached: true });
// Interrupting the whole group ends running functions, for which the CLI then waits a minute.
// But nothing less reaches it through npx.
process.once('disconnect', () =>
  process.kill(program === 'npx' ? -child.pid : child.pid, 'SIGINT'),
);

for (const name of ['stdout', 'stderr']) {
  // With the parent gone, nobody is left to read it.
  child[name].pipe(process[name]).on('error', () => child[name].resume());
}

await once(child, 'close');
rmSync(process.cwd(), { recursive: true, force: true });
process.exit();
