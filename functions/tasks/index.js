import { areaCallable } from '../platform/callable.js';
import { save, setStatus } from './actions.js';

export const tasks = areaCallable({ save, setStatus });
