import { command, untilInterrupted } from '../scripts/command.js';
import { keepForLaterRuns, openThrowawayBackend } from './stack/throwaway.js';

await command(async () => {
  const { ports, ready } = await openThrowawayBackend();
  await ready;
  keepForLaterRuns(ports);
  console.log(
    `Test runs in this checkout reuse this backend (process ${process.pid}) until Ctrl-C.`,
  );
  await untilInterrupted();
});
