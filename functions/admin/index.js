import { areaCallable } from '../platform/callable.js';
import * as company from './company.js';
import * as departments from './departments.js';
import * as members from './members.js';
import { removeMember } from './removal.js';
import * as staff from './staff/actions.js';

export const admin = areaCallable(
  { ...company, ...departments, ...members, ...staff, removeMember },
  { memory: '2GiB', timeoutSeconds: 540 },
);
