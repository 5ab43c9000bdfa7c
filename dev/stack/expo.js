import { run } from '../command.js';

export const runExpo = (args, env = {}) =>
  run('expo', args, { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } });
