import { DAY, MINUTE } from '@muster/domain/time';
import { download } from '../backend/download';
import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchDocument, watchQuery } from '../backend/watch';
import { watchForMembers } from '../backend/watchForMembers';
import { newClientId, outboxItem } from '../outbox/items';

/** Some `weeks` of the rows with these ids or, with null, of all at the workplace. */
const watchWeeksIn =
  (collection) =>
  ({ companyId, workplaceId, rowIds, weeks }, listener) => {
    const where = [
      ...(workplaceId ? [['workplaceId', '==', workplaceId]] : []),
      ['week', '>=', weeks[0]],
      ['week', '<=', weeks.at(-1)],
    ];
    const path = companyPath(companyId, collection);
    return watchForMembers({ path, field: 'memberId', memberIds: rowIds, where }, listener);
  };

export const watchPublishedWeeks = watchWeeksIn('rotas');

export const watchDraftWeeks = watchWeeksIn('rotaDrafts');

export const rotaEditsPath = ({ companyId }) => companyPath(companyId, 'rotaDrafts', 'edits');

/** One step of planning, however many rows it changes. */
export function rotaEdit({ edits, ...scope }) {
  const clientId = newClientId();
  return outboxItem({
    id: clientId,
    path: rotaEditsPath(scope),
    call: { name: 'rota.edit', input: { clientId, edits } },
  });
}

/** The member's own swaps or, with a `status`, a workplace's. */
export function watchSwaps({ companyId, memberId, workplaceId, status }, listener) {
  const whose = status
    ? [
        ['status', '==', status],
        ['workplaceId', '==', workplaceId],
      ]
    : [['partyIds', 'array-contains', memberId]];
  const where = [...whose, ['startAt', '>', Date.now() - DAY]];
  return watchQuery({ path: companyPath(companyId, 'swaps'), where }, listener);
}

export const watchSwap = ({ companyId, swapId }, listener) =>
  watchDocument(companyPath(companyId, 'swaps', swapId), listener);

const LONG = { timeLimit: 5 * MINUTE };

export const publishRota = (input) => call('rota.publish', input, LONG);

export const repeatRota = (input) => call('rota.repeat', input, LONG);

export const saveShiftTypes = (input) => call('rota.saveShiftTypes', input);

export const savePattern = (input) => call('rota.savePattern', input);

export const takeShift = (shift) => call('rota.takeShift', shift);

export const askSwap = (input) => call('rota.askSwap', input);

export const moveSwap = (swapId, status) => call('rota.moveSwap', { swapId, status });

export const downloadCalendar = () => download('rota.calendarFile', {});
