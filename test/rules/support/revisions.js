import { CLIENT_ID, NOW } from './rows.js';

export const FIRST_REVISION = { clientId: CLIENT_ID, revision: 1, createdAt: NOW, updatedAt: NOW };

export const LATER_REVISION = { revision: 2, updatedAt: NOW };

export const BAD_FIRST_REVISIONS = [
  { clientId: 7 },
  { revision: 2 },
  { createdAt: 1000 },
  { updatedAt: 1000 },
];

export const BAD_LATER_REVISIONS = [{ revision: 1 }, { revision: 2.5 }, { updatedAt: 1000 }];
