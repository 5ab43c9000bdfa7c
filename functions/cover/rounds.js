// A round asks a few people: by push, then by text, and by a call if the shift is near.
import { candidatesFor } from '@muster/domain/cover/candidates';
import { ASKED_AT_ONCE, isNear, pauseOf } from '@muster/domain/cover/cover';
import { workplaceOf } from '@muster/domain/directory/workplaces';
import { msg } from '@muster/domain/words';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchAvailability } from '../attendance/availability.js';
import { activeMembersOf } from '../directory/members.js';
import { sendLink } from '../links/send.js';
import { fetchRows, stored } from '../platform/database.js';
import { fetchRowsAround } from '../rota/openShifts.js';
import { coversOf, offerRef, shiftOf, shiftWords, tell } from './records.js';

/** Those of the shift's workplace and department who are at work, or want extra shifts. */
async function fetchDisturbable({ company, companyRow }, cover, now) {
  const [members, availabilityOf] = await Promise.all([
    fetchRows(activeMembersOf(company).where('departmentId', '==', cover.departmentId)),
    fetchAvailability(company, now),
  ]);
  return members
    .filter(
      (member) =>
        ![cover.absentId, cover.leadId].includes(member.id) &&
        workplaceOf(member, companyRow).id === cover.workplaceId,
    )
    .filter((member) => member.wantsExtraShifts || availabilityOf(member).kind === 'working');
}

export const silentIdsOf = ({ offers }) =>
  offers.filter(({ status }) => status === 'offered').map(({ memberId }) => memberId);

/** What to do next, as `{ channel, candidates }`, or null while there is nobody to ask or a round has its time. */
export async function planRound(context, cover, now) {
  const { round, offers } = cover;
  const silentIds = silentIdsOf(cover).filter((id) => round.memberIds.includes(id));
  if (silentIds.length > 0 && now < round.at + pauseOf(cover, now)) return null;

  const isUnasked = ({ id }) => !offers.some(({ memberId }) => memberId === id);
  const members = (await fetchDisturbable(context, cover, now)).filter(
    (member) => isUnasked(member) || silentIds.includes(member.id),
  );
  const fitting = candidatesFor(
    shiftOf(cover),
    await fetchRowsAround(context, members, cover.date),
  );
  const silent = fitting.filter(({ member }) => !isUnasked(member));
  const channel = { push: 'sms', sms: isNear(cover, now) && 'call' }[round?.channel];
  if (channel && silent.length > 0) return { channel, candidates: silent };

  const candidates = fitting.filter(({ member }) => isUnasked(member)).slice(0, ASKED_AT_ONCE);
  return candidates.length > 0 ? { channel: 'push', candidates } : null;
}

/** Stores a new round's offers, and returns the change to its cover. */
export function startRound(transaction, company, cover, { channel, candidates }, now) {
  const memberIds = candidates.map(({ member }) => member.id);
  const round = { memberIds, channel, at: now };
  if (channel !== 'push') return { round, events: [] };

  const { id: coverId, workplaceId, endAt } = cover;
  for (const { member, minutes } of candidates) {
    const offer = {
      ...shiftOf(cover),
      coverId,
      workplaceId,
      endAt,
      memberId: member.id,
      minutes,
      status: 'offered',
    };
    transaction.create(offerRef(company, coverId, member.id), stored(offer));
  }
  tell(transaction, company, cover, memberIds, {
    title: msg('Can you cover a shift?'),
    asksToAct: true,
  });
  return { round, events: memberIds.map((memberId) => ({ event: 'asked', memberId })) };
}

/** Someone who has never signed in gets no push, so their text goes a step sooner. Mail stands in for a text that cannot go. */
export async function reachOut(company, cover, { channel, candidates }, now) {
  const link = {
    kind: 'offer',
    subjectId: cover.id,
    headline: msg('Can you cover {shift}?', { shift: shiftWords(cover) }),
  };
  async function tryWith(member, event) {
    const step = {
      event,
      memberId: member.id,
      at: now,
      problem: await sendLink(company, member, event, link),
    };
    return step.problem && event === 'sms' ? [step, ...(await tryWith(member, 'mail'))] : [step];
  }

  const tries = candidates.map(({ member }) => {
    if (channel === 'call') return tryWith(member, 'call');
    return channel === (member.userId ? 'sms' : 'push') ? tryWith(member, 'sms') : [];
  });
  const { steps } = stored({ steps: (await Promise.all(tries)).flat() });
  if (steps.length > 0)
    await coversOf(company)
      .doc(cover.id)
      .update({ history: FieldValue.arrayUnion(...steps) });
}
