import { randomUUID } from 'node:crypto';
import { alertIdOf, senderNameOf } from '@muster/domain/alerts/records';
import { isRollCall } from '@muster/domain/alerts/rollCall';
import { t } from '@muster/domain/words';
import { fetchMember } from '../directory/members.js';
import { fetchRow } from '../platform/database.js';
import { confirmAlert } from './confirmAlert.js';

const rollCallView = ({ answer }, name) => ({
  title: t('Roll-call from {name}', { name }),
  outcome: {
    safe: t('You are marked as safe.'),
    help: t('{name} has been told that you need help.', { name }),
  }[answer],
  choices: { safe: t('I am safe'), help: t('Need help') },
});

const urgentView = ({ confirmedAt }, name) => ({
  title: t('Urgent from {name}', { name }),
  ...(confirmedAt
    ? { outcome: t('You have confirmed this.') }
    : { choices: { confirm: t('Confirm') } }),
});

export const alertPage = {
  async open({ company, caller, subjectId, isTrusted }) {
    const alert = await fetchRow(company.collection('alerts').doc(alertIdOf(subjectId, caller.id)));
    if (!alert || alert.endedAt || !(isTrusted || isRollCall(alert))) return null;
    const name = senderNameOf(alert, await fetchMember(company, alert.senderId));
    return { lines: [alert.text], ...(isRollCall(alert) ? rollCallView : urgentView)(alert, name) };
  },

  answer(call, choice) {
    const alertId = alertIdOf(call.subjectId, call.caller.id);
    return confirmAlert.run({
      ...call,
      input: { alertId, answer: choice === 'confirm' ? null : choice, writeId: randomUUID() },
    });
  },
};
