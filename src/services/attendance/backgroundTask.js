// The system may start the app with no screen, only to hand over fixes. So this runs on import.
import { defineTask } from 'expo-task-manager';
import { logWarning } from '../../utils/log';
import { TRACK_TASK } from './fixes';
import { toFix } from './toFix';
import { recordFixes } from './tracker';

defineTask(TRACK_TASK, ({ data, error }) =>
  error ? logWarning(error) : recordFixes(data.locations.map(toFix)),
);
