import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { scheduled } from '../platform/schedule.js';
import { unlinkMailboxOf } from './accounts.js';
import { dismiss, link, sync, unlink } from './actions.js';
import { syncAllAccounts } from './sync.js';

const secrets = ['MAILBOX_KEY'];

export const mail = areaCallable({ link, unlink, sync, dismiss }, { secrets });

export const pollMailboxes = scheduled(
  { everyMinutes: 5, timeoutSeconds: 290, secrets },
  syncAllAccounts,
);

declareArea({
  onMemberChange: (company, { id }, { hasChanged }) =>
    hasChanged('active') && unlinkMailboxOf(company, id),
});
