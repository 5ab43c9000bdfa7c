import { dateAt } from '@muster/domain/calendar';
import { Refusal } from '@muster/domain/refusal';
import { typesWithBalance } from '@muster/domain/requests/leaveTypes';
import { yearOf } from '@muster/domain/requests/ledger';
import { adjustBalanceSchema } from '@muster/domain/requests/settingSchemas';
import { hasRole } from '@muster/domain/roles';
import { msg, t } from '@muster/domain/words';
import { audit } from '../directory/audit.js';
import { fetchActiveMembers } from '../directory/members.js';
import { notify } from '../notifications/notify.js';
import { action, denied } from '../platform/callable.js';
import { fetchRow, inTransaction } from '../platform/database.js';
import { openLedger } from './ledgers.js';

export function refuseOwnBalance(caller, memberId) {
  if (memberId === caller.id && !hasRole(caller, 'admin'))
    throw denied(t('Someone else must change your own balance.'));
}

export const adjustBalance = action(
  { who: 'people', schema: adjustBalanceSchema },
  ({ input: { memberId, ...entry }, caller, company }) =>
    inTransaction(async (transaction) => {
      const { adjustmentId, leaveType, year, days } = entry;
      refuseOwnBalance(caller, memberId);
      const settings = await fetchRow(company, transaction);
      const isOpen = Math.abs(year - yearOf(dateAt(Date.now(), settings.timeZone))) <= 1;
      if (!isOpen || !typesWithBalance(year, settings).some(({ id }) => id === leaveType))
        throw new Refusal(
          t('That leave has no balance to change in {year}.', { year: String(year) }),
        );

      const [member] = await fetchActiveMembers(company, [memberId], { transaction });
      const ledger = await openLedger(company, member, { settings, transaction });
      if (ledger.settled().entries.some((other) => other.adjustmentId === adjustmentId)) return;

      ledger.write([{ ...entry, kind: 'adjustment', byId: caller.id, at: Date.now() }]);
      audit(
        transaction,
        company,
        caller,
        msg('Changed the leave balance of {name} by {days, number}', { name: member.name, days }),
      );
      notify(transaction, {
        companyId: company.id,
        key: `balance-${adjustmentId}`,
        memberIds: [memberId],
        kind: 'requests',
        title: msg('{name} adjusted your leave balance', { name: caller.name }),
        path: `/leave-balances/${memberId}`,
      });
    }),
);
