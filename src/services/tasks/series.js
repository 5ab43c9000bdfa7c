import { MINUTE } from '@muster/domain/time';
import { companyPath } from '../backend/paths';
import { watchByPolling } from '../backend/poll';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { savedItem } from '../outbox/calls';

export const seriesPath = ({ companyId }) => companyPath(companyId, 'taskSeries');

export const watchMySeries = (scope, listener) =>
  watchQuery({ path: seriesPath(scope), where: [['creatorId', '==', scope.memberId]] }, listener);

export const savedSeries = ({ seriesId, ...params }) =>
  savedItem(
    'tasks.saveSeries',
    `${seriesPath(params)}/${seriesId}`,
    { seriesId },
    { isOn: true, creatorId: params.memberId },
    params,
  );

export const watchSeriesWeek = ({ seriesId, startDate }, listener) =>
  watchByPolling(() => call('tasks.listWeek', { seriesId, startDate }), MINUTE, listener);
