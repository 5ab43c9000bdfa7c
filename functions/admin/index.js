import { finishRemoval } from '../directory/removal.js';
import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import * as company from './company.js';
import * as departments from './departments.js';
import { previewHandover, removeMember } from './removal.js';
import * as members from './members.js';
import { exportRecords } from './exportRecords.js';
import { suggestHolidays } from '../directory/holidays.js';
import { listRegions } from '../directory/regions.js';
import * as staff from './staff/actions.js';
import { exportStaff } from './staff/exportStaff.js';
import { finishImport } from './staff/importSteps.js';

export const admin = areaCallable(
  {
    ...company,
    ...departments,
    ...members,
    ...staff,
    exportStaff,
    listRegions,
    suggestHolidays,
    previewHandover,
    removeMember,
    exportRecords,
  },
  { memory: '2GiB', timeoutSeconds: 540 },
);

declareArea({ jobs: { finishImport, finishRemoval } });
