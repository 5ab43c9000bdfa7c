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
import { inTransaction } from '../platform/database.js';
import { rotaAction } from './planners.js';
import { fetchRotaRows, writeTrade } from './rows.js';

/** Of two who take the last one at once, one gets it and the other is told. */
export const takeShift = rotaAction(shiftSchema, (call) =>
  inTransaction(async (transaction) => {
    const { input: shift, caller, company, companyRow } = call;
    const { date, slot } = shift;
    const [own, open] = await fetchRotaRows(
      call,
      [caller, openRowOf(workplaceOf(caller, companyRow).id)],
      { startDate: addDays(date, -7), endDate: addDays(date, 7) },
      transaction,
    );
    const isIn = (row) => slotsOn(date, row)?.some((other) => isSameSlot(other, slot));
    if (isIn(own)) return;
    if (!isIn(open)) throw new Refusal(t('This shift has been taken, or is no longer open.'));
    if (shiftFrom(slot, date, own).endAt <= own.now) throw new Refusal(t('This shift is over.'));
    const obstacle = obstacleToTrade({ take: shift }, own);
    if (obstacle) throw new Refusal(obstacle);

    writeTrade(transaction, company, { give: shift }, open);
    writeTrade(transaction, company, { take: shift }, own);
    if (!caller.managerId) return;
    const warnings = warningsOfTrade({ take: shift }, own).map(({ warning }) => warning);
    notify(transaction, {
      companyId: company.id,
      key: `shift-taken-${caller.id}-${date}-${keyOfSlot(slot)}`,
      memberIds: [caller.managerId],
      kind: 'shifts',
      title: msg('{name} took an open shift', { name: caller.name }),
      body: [dayWords(date, [slot]), ...warnings],
      path: `/rota?date=${date}&workplaceId=${open.member.workplaceId}`,
    });
  }),
);
