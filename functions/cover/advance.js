import { noticeKeyOf } from '@muster/domain/alerts/records';
import { isLive, isNear, nextStepTimeOf } from '@muster/domain/cover/cover';
import { REASONS } from '@muster/domain/dialStatus';
import { openRowOf } from '@muster/domain/rota/rows';
import { HOUR } from '@muster/domain/time';
import { msg } from '@muster/domain/words';
import { dial } from '../alerts/dial.js';
import { endAlerts } from '../alerts/endAlerts.js';
import { raise } from '../alerts/raise.js';
import { fetchMember } from '../directory/members.js';
import { settleNotices } from '../notifications/settle.js';
import { companyRef, fetchRow, inTransaction } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { requestsOf } from '../requests/records.js';
import { countOf, fetchRowsAround } from '../rota/openShifts.js';
import { writeTrade } from '../rota/rows.js';
import { pickLead } from './lead.js';
import {
  changeCover,
  closeCover,
  coverJob,
  coverPath,
  fetchCover,
  offerPath,
  shiftOf,
  shiftWords,
} from './records.js';
import { planRound, reachOut, silentIdsOf, startRound } from './rounds.js';

const ASKS_PAST_START_FOR = HOUR;

/** The lead is picked anew, since the first may have left or fallen sick too. */
async function alertLead(transaction, company, cover, now) {
  const { id, absentId, status } = cover;
  const lead = await pickLead(company, await fetchMember(company, absentId), now);
  const values = { shift: shiftWords(cover) };
  const text =
    status === 'waiting'
      ? msg('Cover for {shift} waits for your approval.', values)
      : msg('Nobody has agreed to cover {shift}.', values);
  const path = coverPath(cover);
  return raise(transaction, company, {
    send: { id, senderId: lead.id, text, path, channel: 'call', keepTrying: true, createdAt: now },
    recipients: [lead],
    notice: { key: noticeKeyOf(id), kind: 'alerts', title: msg('A shift is not covered'), path },
  });
}

/** Closes a cover that is needed no more, and resolves to whether it did. */
async function closeIfNeedless(transaction, context, cover, now) {
  const { company } = context;
  const [leave, [open]] = await Promise.all([
    fetchRow(requestsOf(company).doc(cover.requestId)),
    fetchRowsAround(context, [openRowOf(cover.workplaceId)], cover.date, transaction),
  ]);
  const isOpen = countOf(cover, open) > 0;
  const isCancelled = leave?.status === 'cancelled';
  if (isOpen && !isCancelled && now < cover.endAt) return false;

  if (isOpen && isCancelled) writeTrade(transaction, company, { give: shiftOf(cover) }, open);
  const events = [{ event: isCancelled ? 'cancelled' : 'closed', memberId: cover.absentId }];
  closeCover(transaction, company, cover, { status: 'ended', takerId: null, events }, now);
  return true;
}

/** Resolves to what must follow the commit: a `round` to text or call, and `alerts` to dial. */
async function takeStep(transaction, context, coverId, now) {
  const { company } = context;
  const cover = await fetchCover(company, coverId, transaction);
  if (!isLive(cover)) return { cover, isClosed: true };
  if (await closeIfNeedless(transaction, context, cover, now)) return { cover, isClosed: true };

  const isInTime = now < cover.startAt + ASKS_PAST_START_FOR;
  const isAsking = cover.status === 'asking';
  const round = isAsking && isInTime && (await planRound(context, cover, now));
  const isHopeless = isAsking && !round && silentIdsOf(cover).length === 0 && isNear(cover, now);
  const mustAlert = !cover.isAlerted && (isHopeless || now >= cover.alertAt);
  const alerts = mustAlert ? await alertLead(transaction, company, cover, now) : [];

  const change = round ? startRound(transaction, company, cover, round, now) : { events: [] };
  const leadId = mustAlert ? alerts[0].recipientId : cover.leadId;
  if (mustAlert) change.events.push({ event: 'alerted', memberId: leadId });
  const isAlerted = mustAlert || cover.isAlerted;
  if (round || mustAlert)
    changeCover(transaction, company, cover, { ...change, leadId, isAlerted }, now);
  const nextAt = isInTime ? nextStepTimeOf({ ...cover, ...change }, now) : cover.endAt;
  scheduleJob(
    transaction,
    coverJob(company, coverId, isAlerted ? nextAt : Math.min(nextAt, cover.alertAt)),
  );
  return { cover, round, alerts };
}

export async function advanceCover({ companyId, coverId, now }) {
  const company = companyRef(companyId);
  const context = { company, companyRow: await fetchRow(company) };
  const { cover, isClosed, round, alerts } = await inTransaction((transaction) =>
    takeStep(transaction, context, coverId, now),
  );
  if (!isClosed) {
    await Promise.all([dial(company, alerts), round && reachOut(company, cover, round, now)]);
    return;
  }
  await endAlerts(company, coverId, { reason: REASONS.settled });
  for (const topic of [offerPath(cover), coverPath(cover), noticeKeyOf(coverId)])
    await settleNotices(company, topic, { isClosed: true });
}
