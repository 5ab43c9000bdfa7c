import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { savedItem } from '../outbox/calls';
import { newClientId } from '../outbox/items';
import { SALES_LANE } from './sales';

export const activitiesPath = ({ companyId }) => companyPath(companyId, 'activities');

export const watchActivities = ({ collection, id, ...scope }, listener) =>
  watchQuery(
    {
      path: activitiesPath(scope),
      where: [
        ['collection', '==', collection],
        ['recordId', '==', id],
      ],
      orderBy: [['at', 'desc']],
    },
    listener,
  );

export const watchOwnVisits = ({ start, end, ...scope }, listener) =>
  watchQuery(
    {
      path: activitiesPath(scope),
      where: [
        ['authorId', '==', scope.memberId],
        ['kind', '==', 'visit'],
        ['at', '>=', start],
        ['at', '<', end],
      ],
      orderBy: [['at', 'asc']],
    },
    listener,
  );

/** `name` is that of its lead or customer, which is `recordId` in `collection`. */
export function newActivity({ companyId, memberId, name, ...given }) {
  const activityId = newClientId();
  const item = savedItem(
    'sales.addActivity',
    `${activitiesPath({ companyId })}/${activityId}`,
    { activityId },
    { authorId: memberId, name },
    { content: { at: Date.now(), mediaUrls: [], ...given }, companyId, memberId },
  );
  return { ...item, lane: SALES_LANE };
}

export const editActivity = (input) => call('sales.editActivity', input);

export const removeActivity = (activityId) => call('sales.removeActivity', { activityId });
