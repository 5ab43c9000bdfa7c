import { areaCallable } from '../platform/callable.js';
import * as actions from './actions.js';

export const teams = areaCallable({ ...actions });
