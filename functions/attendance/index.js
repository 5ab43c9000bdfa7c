import { areaCallable } from '../platform/callable.js';
import { punch } from './punch.js';
import { exportTimesheet, timesheet } from './timesheet.js';
import { deleteWorkplace, saveWorkplace } from './workplaces.js';

export const attendance = areaCallable(
  { punch, saveWorkplace, deleteWorkplace, timesheet, exportTimesheet },
  { timeoutSeconds: 300 },
);
