import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { previewCorrection } from './corrections.js';
import { enterCorrection, removeCorrection } from './enteredCorrections.js';
import { remindToClockOut } from './followUps.js';
import { saveHourRules } from './hourRules.js';
import { punch } from './punch.js';
import { endRoute } from './routes.js';
import tables from './tables.js';
import { exportTimesheet, timesheet } from './timesheet.js';
import { deleteWorkplace, saveWorkplace } from './workplaces.js';

export const attendance = areaCallable(
  {
    punch,
    previewCorrection,
    enterCorrection,
    removeCorrection,
    saveHourRules,
    endRoute,
    saveWorkplace,
    deleteWorkplace,
    timesheet,
    exportTimesheet,
  },
  { timeoutSeconds: 300 },
);

declareArea({ tables, jobs: { remindToClockOut } });
