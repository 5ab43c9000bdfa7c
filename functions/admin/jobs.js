import { finishRemoval } from './removal.js';
import { finishImport } from './staff/importSteps.js';

export default { finishImport, finishRemoval };
