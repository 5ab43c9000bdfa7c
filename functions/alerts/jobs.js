import { followUpAlerts } from './dial.js';

export default { followUpAlerts };
