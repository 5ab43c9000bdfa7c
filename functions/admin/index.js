import { areaCallable } from '../platform/callable.js';
import * as company from './company.js';
import * as departments from './departments.js';
import { previewHandover } from './handover.js';
import * as members from './members.js';
import { exportRecords } from './records/exportRecords.js';
import { listRegions } from './regions.js';
import { removeMember } from './removal.js';
import * as staff from './staff/actions.js';
import { exportStaff } from './staff/exportStaff.js';

export const admin = areaCallable(
  {
    ...company,
    ...departments,
    ...members,
    ...staff,
    exportStaff,
    listRegions,
    previewHandover,
    removeMember,
    exportRecords,
  },
  { memory: '2GiB', timeoutSeconds: 540 },
);
