import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { close, reopen } from './closing.js';
import { savePayCycle } from './cycles.js';
import { exportPeriod } from './exportPeriod.js';
import { askToMend, endPayPeriod, tellOfLateHours } from './notices.js';
import { signOff, timesheet } from './timesheet.js';

export const payroll = areaCallable(
  { savePayCycle, timesheet, askToMend, signOff, close, reopen, exportPeriod },
  { timeoutSeconds: 300, memory: '1GiB' },
);

declareArea({ jobs: { endPayPeriod, tellOfLateHours } });
