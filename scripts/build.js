import { command } from './command.js';
import { fromRoot } from './paths.js';
import { exportWeb, runExpo } from './expo.js';

await command(async () => {
  await exportWeb(fromRoot('dist', 'web'));
  const args = [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    'dist/phone',
  ];
  // The Hermes compiler is not published for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  await runExpo(args);
});
