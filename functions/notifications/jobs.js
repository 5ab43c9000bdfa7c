import { announceAgain } from '../chat/announceMessage.js';
import { mailUnseen } from './mailUnseen.js';
import { mailUrgent } from './mailUrgent.js';
import { retryPush } from './push.js';

export const urgentNoticeJobs = { mailUrgent, retryUrgentPush: retryPush };

export default { announceAgain, mailUnseen, retryPush };
