import { areaCallable } from '../platform/callable.js';
import { exportMonth } from './exportMonth.js';
import { move } from './move.js';
import { submit } from './submit.js';

export const requests = areaCallable({ submit, move, exportMonth }, { timeoutSeconds: 300 });
