import { watchFound } from '../services/backend/found';
import { liveQuery } from './liveQuery';

export const foundQuery = liveQuery('found', watchFound, {
  pageSize: 20,
  onDisk: false,
  lingerSeconds: 5,
});
