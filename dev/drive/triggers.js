import { MINUTE } from '@muster/domain/time';
import { expect } from '@playwright/test';
import { notifyNow } from '../../functions/notifications/notifyNow.js';
import { addCompany } from '../data/company.js';
import { deliveriesTo } from './backend.js';

/** The emulator hands out events one at a time, even those it drops. A new one marks the queue's end. */
export async function untilTriggersIdle() {
  const { id: companyId, people } = await addCompany({ last: { userId: null } });
  await notifyNow({
    companyId,
    key: 'last',
    memberIds: null,
    kind: 'tasks',
    title: 'Last',
    path: '/',
  });
  await expect.poll(() => deliveriesTo(people.last.id), { timeout: 10 * MINUTE }).toHaveLength(1);
}
