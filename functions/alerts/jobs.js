import { followUpAlerts } from './dial.js';
import { escalateAlerts } from './escalate.js';

export default { escalateAlerts, followUpAlerts };
