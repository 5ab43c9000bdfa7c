import { command, untilInterrupted } from '../scripts/command.js';
import { startDevelopment } from './stack/development.js';

await command(async () => {
  await startDevelopment();
  await untilInterrupted();
});
