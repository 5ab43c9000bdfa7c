import { shiftFrom, slotsOn } from '@muster/domain/attendance/schedule';
import { addDays } from '@muster/domain/calendar';
import { workplaceOf } from '@muster/domain/directory/workplaces';
import { Refusal } from '@muster/domain/refusal';
import { openRowOf } from '@muster/domain/rota/rows';
import { shiftSchema } from '@muster/domain/rota/schemas';
import { dayWords, isSameSlot, keyOfSlot } from '@muster/domain/rota/slots';
import { obstacleToTrade, warningsOfTrade } from '@muster/domain/rota/trades';
import { msg, t } from '@muster/domain/words';
import { notify } from '../notifications/notify.js';
import { askAreas } from '../platform/areas.js';
import { inTransaction } from '../platform/database.js';
import { rotaAction } from './planners.js';
import { fetchRotaRows, writeTrade } from './rows.js';

export const noLongerOpen = () =>
  new Refusal(t('This shift has been taken, or is no longer open.'));

export const countOf = ({ date, slot }, row) =>
  slotsOn(date, row)?.filter((other) => isSameSlot(other, slot)).length ?? 0;

/** The rows of these members for a week on either side of a date. */
export const fetchRowsAround = (call, members, date, transaction) =>
  fetchRotaRows(
    call,
    members,
    { startDate: addDays(date, -7), endDate: addDays(date, 7) },
    transaction,
  );

function tellManager(transaction, { input: shift, caller, company }, own) {
  const { date, slot } = shift;
  const warnings = warningsOfTrade({ take: shift }, own).map(({ warning }) => warning);
  notify(transaction, {
    companyId: company.id,
    key: `shift-taken-${caller.id}-${date}-${keyOfSlot(slot)}`,
    memberIds: [caller.managerId],
    kind: 'shifts',
    title: msg('{name} took an open shift', { name: caller.name }),
    body: [dayWords(date, [slot]), ...warnings],
    path: `/rota?date=${date}&workplaceId=${workplaceOf(caller, own.company).id}`,
  });
}

/** An area that opened the shift reads, and resolves to `{ write(), isWaiting, toldId }`. */
async function take(transaction, call) {
  const { input: shift, caller, company, companyRow } = call;
  const { date, slot } = shift;
  const [own, open] = await fetchRowsAround(
    call,
    [caller, openRowOf(workplaceOf(caller, companyRow).id)],
    date,
    transaction,
  );
  if (countOf(shift, own) > 0) return {};
  if (countOf(shift, open) === 0) throw noLongerOpen();
  if (shiftFrom(slot, date, own).endAt <= own.now) throw new Refusal(t('This shift is over.'));
  const obstacle = obstacleToTrade({ take: shift }, own);
  if (obstacle) throw new Refusal(obstacle);

  const opener = (await askAreas('prepareTaking', transaction, call, countOf(shift, open))).find(
    Boolean,
  );
  opener?.write();
  if (opener?.isWaiting) return { isWaiting: true };
  writeTrade(transaction, company, { give: shift }, open);
  writeTrade(transaction, company, { take: shift }, own);
  if (caller.managerId && caller.managerId !== opener?.toldId) tellManager(transaction, call, own);
  return {};
}

/** Of two who take the last one at once, one gets it and the other is told. It `isWaiting` if a lead must approve. */
export const takeShift = rotaAction(shiftSchema, async (call) => {
  const outcome = await inTransaction((transaction) => take(transaction, call));
  await askAreas('onShiftsChanged', call.company, call.caller.id);
  return outcome;
});
