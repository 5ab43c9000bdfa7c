import { dateAt } from '@muster/domain/calendar';
import { withStep } from '@muster/domain/history';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { exportToPaySchema, markPaidSchema } from '@muster/domain/requests/schemas';
import { msg, t } from '@muster/domain/words';
import { audit } from '../directory/audit.js';
import { fetchAdmins, fetchDutyHolders } from '../directory/members.js';
import { action, denied } from '../platform/callable.js';
import { fetchManyRows, fetchRow, fetchRowsById, inTransaction } from '../platform/database.js';
import { byName, tableFile } from '../platform/tableFile.js';
import { deciderIdOf, fetchParties } from './exportRows.js';
import { tellOfRequest } from './notices.js';
import { changeRequest, requestsOf } from './records.js';

const COLUMNS = [
  'Name',
  'Email',
  'Staff number',
  'From',
  'To',
  'Amount',
  'Currency',
  'Approver',
  'Decided',
  'Claim',
];

// A claim's lines, history and search terms are most of its size.
const FIELDS_READ = [
  ...['fields.startDate', 'fields.endDate', 'amount', 'currency', 'payment'],
  ...['memberId', 'decidedAt', 'steps', 'approverId'],
];

async function refuseOwn(company, caller, transaction) {
  const payers = await Promise.all([
    fetchDutyHolders(company, 'finance', transaction),
    fetchAdmins(company, transaction),
  ]);
  if (payers.flat().some(({ id, userId }) => userId && id !== caller.id))
    throw denied(t('Someone else must mark your own claim.'));
}

/** Marks all of the claims or none. With `isPaid` false, it puts them back on the list. */
export const markPaid = action(
  { who: 'finance', schema: markPaidSchema },
  ({ input, caller, company }) =>
    inTransaction(async (transaction) => {
      const { requestIds, isPaid } = input;
      const [payment, event] = isPaid ? ['paid', 'paid'] : ['due', 'unpaid'];
      const claims = await fetchRowsById(requestsOf(company), requestIds, transaction);
      if (!claims.every((claim) => claim?.payment))
        throw new Refusal(t('One of these is not an approved claim.'));
      if (claims.some(({ memberId }) => memberId === caller.id))
        await refuseOwn(company, caller, transaction);

      const changing = claims.filter((claim) => claim.payment !== payment);
      for (const claim of changing) {
        const history = withStep(claim, { event, memberId: caller.id });
        changeRequest(transaction, company, claim, {
          payment,
          paidAt: isPaid ? Date.now() : null,
          history,
        });
        tellOfRequest(
          transaction,
          company,
          { ...claim, history },
          {
            memberIds: [claim.memberId],
            title: isPaid
              ? msg('Your claim has been paid')
              : msg('Your claim has not been paid yet after all'),
          },
        );
      }
      const count = changing.length;
      if (count === 0) return;
      audit(
        transaction,
        company,
        caller,
        isPaid
          ? msg('Marked {count, plural, one {# claim} other {# claims}} as paid', { count })
          : msg('Marked {count, plural, one {# claim} other {# claims}} as not paid', { count }),
      );
    }),
);

/** All that is to pay, or only `requestIds` of it. */
export const exportToPay = action(
  { who: 'finance', schema: exportToPaySchema },
  async ({ input, company }) => {
    const { requestIds, format } = input;
    const found = requestIds
      ? await fetchRowsById(requestsOf(company), requestIds)
      : await fetchManyRows(
          requestsOf(company)
            .where('duty', '==', 'finance')
            .where('payment', '==', 'due')
            .select(...FIELDS_READ)
            .limit(LIMITS.exportRows + 1),
        );
    if (found.length > LIMITS.exportRows)
      throw new Refusal(
        t('An export can have {most, number} rows. Choose some of the claims.', {
          most: LIMITS.exportRows,
        }),
      );

    const claims = found.filter((claim) => claim?.payment === 'due');
    const [{ timeZone }, members] = await Promise.all([
      fetchRow(company),
      fetchParties(company, claims),
    ]);
    const rows = claims.map((claim) => {
      const { name, email, staffNumber } = members.get(claim.memberId);
      const { fields, amount, currency, decidedAt, id } = claim;
      const approver = members.get(deciderIdOf(claim)).name;
      return [
        name,
        email,
        staffNumber,
        fields.startDate,
        fields.endDate,
        amount,
        currency,
        approver,
        dateAt(decidedAt, timeZone),
        id,
      ];
    });
    return tableFile({
      name: `Payable ${dateAt(Date.now(), timeZone)}`,
      format,
      columns: COLUMNS,
      rows: byName(rows),
    });
  },
);
