import { retryPush } from './push.js';

export default { retryPush };
