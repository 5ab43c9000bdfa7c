import { announceAgain } from '../chat/announceMessage.js';
import { retryPush } from './push.js';

export default { announceAgain, retryPush };
