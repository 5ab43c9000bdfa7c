import { addDays, dateAt, instantOf, startOfWeek } from '@muster/domain/calendar';
import { companyPath } from '../backend/paths';
import { watchQuery } from '../backend/watch';

/** One person's published weeks. With no `firstWeek` they start last week, and outlast midnight on disk. */
export function watchRota({ companyId, whoseId, firstWeek, lastWeek }, listener) {
  const where = [
    ['memberId', '==', whoseId],
    ['week', '>=', firstWeek ?? startOfWeek(addDays(dateAt(Date.now(), 'UTC'), -7))],
    ...(lastWeek ? [['week', '<=', lastWeek]] : []),
  ];
  return watchQuery({ path: companyPath(companyId, 'rotas'), where }, listener);
}

export function watchShiftDays({ companyId, dates }, listener) {
  const where = [
    ['dateAt', '>=', instantOf(dates[0], '00:00', 'UTC')],
    ['dateAt', '<=', instantOf(dates.at(-1), '00:00', 'UTC')],
  ];
  return watchQuery({ path: companyPath(companyId, 'shiftDays'), where }, listener);
}
