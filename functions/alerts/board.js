import { alertIdOf } from '@muster/domain/alerts/records';
import { exportRollCallSchema, markSafeSchema } from '@muster/domain/alerts/schemas';
import { dateAt, momentAt } from '@muster/domain/calendar';
import { workplaceNamed } from '@muster/domain/directory/workplaces';
import { indexById } from '@muster/domain/lists';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { action } from '../platform/callable.js';
import {
  fetchRow,
  fetchRows,
  fetchRowsById,
  inTransaction,
  serverTime,
} from '../platform/database.js';
import { byName, tableFile } from '../platform/tableFile.js';
import { notAllowed } from './roll.js';
import { fetchOverseen } from './rollCall.js';
import { alertsOfSend, AT_REST, updateAlert } from './store.js';

const COLUMNS = [
  'Name',
  'Staff number',
  'Clocked in',
  'Asked',
  'Answer',
  'Answered',
  'By a link sent to',
  'Seen safe by',
];

/** Taking the mark back restores the person's own answer, so that no call for help is lost by a slip. */
export const markSafe = action({ who: 'manager', schema: markSafeSchema }, (call) =>
  inTransaction(async (transaction) => {
    const {
      input: { sendId, memberId, isSafe },
      caller,
      company,
    } = call;
    const { endedAt } = await fetchOverseen(call, sendId, transaction);
    const alert = await fetchRow(
      company.collection('alerts').doc(alertIdOf(sendId, memberId)),
      transaction,
    );
    if (!alert) throw notAllowed();
    if (endedAt) throw new Refusal(t('This roll-call has ended.'));

    const { answer, confirmedAt } = alert;
    if (isSafe && answer !== 'safe')
      updateAlert(transaction, company, alert, {
        ...AT_REST,
        answer: 'safe',
        confirmedAt: serverTime(),
        seenById: caller.id,
        beforeSeen: { answer, confirmedAt },
      });
    if (!isSafe && alert.seenById)
      updateAlert(transaction, company, alert, {
        ...alert.beforeSeen,
        seenById: null,
        awaitsConfirmation: true,
      });
  }),
);

export const exportRollCall = action(
  { who: 'manager', schema: exportRollCallSchema },
  async (call) => {
    const {
      input: { sendId, format },
      company,
    } = call;
    const { workplaceId, workplaceName, createdAt } = await fetchOverseen(call, sendId);
    const [alerts, companyRow] = await Promise.all([
      fetchRows(alertsOfSend(company, sendId)),
      fetchRow(company),
    ]);
    const ids = new Set(
      alerts.flatMap(({ recipientId, seenById }) => [recipientId, seenById ?? recipientId]),
    );
    const members = indexById(await fetchRowsById(company.collection('members'), [...ids]));
    const { timeZone } = workplaceNamed(workplaceId, companyRow);

    const rows = alerts.map((alert) => [
      members.get(alert.recipientId).name,
      members.get(alert.recipientId).staffNumber,
      alert.isUnpunched ? 'no' : 'yes',
      momentAt(alert.createdAt, timeZone),
      alert.answer ?? 'none',
      alert.confirmedAt && momentAt(alert.confirmedAt, timeZone),
      alert.byLink ?? null,
      members.get(alert.seenById)?.name ?? null,
    ]);
    return tableFile({
      name: `Roll-call ${workplaceName} ${dateAt(createdAt, timeZone)}`,
      format,
      columns: COLUMNS,
      rows: byName(rows),
    });
  },
);
