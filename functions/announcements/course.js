// An announcement's course: it is published, follows its audience, chases those who must confirm it, and ends.
import { isDeepStrictEqual } from 'node:util';
import { asksToConfirm, hasConfirmed } from '@muster/domain/announcements/announcement';
import { audienceKey } from '@muster/domain/directory/audience';
import { pick } from '@muster/domain/edits';
import { msg } from '@muster/domain/words';
import { CHASE_EVERY, chaseOf, takeRound } from '../attendance/chaseAtWork.js';
import { fetchAudienceIds, fetchAudienceIdsUnder } from '../directory/audiences.js';
import { notify } from '../notifications/notify.js';
import { withdrawNotices } from '../notifications/settle.js';
import {
  companyRef,
  fetchIds,
  fetchRow,
  fetchRowsById,
  inBatch,
  inTransaction,
  stored,
} from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { announcementsOf, fetchReadIds, NO_ROLL, noticeOf, readersOf, rollRef } from './records.js';

const jobOf = (kind) => (company, id, dueAt) => ({
  companyId: company.id,
  kind,
  key: id,
  dueAt,
  data: { id },
});

export const courseJob = jobOf('advanceAnnouncement');
const chaseJob = jobOf('chaseConfirmations');

function stateAt(now, { state, publishAt, endsAt }) {
  if (state === 'scheduled' && publishAt > now) return state;
  return endsAt && endsAt <= now ? 'ended' : 'live';
}

const fetchReachedIds = (company, { chosen, isForTeam, authorId }) =>
  isForTeam ? fetchAudienceIdsUnder(company, chosen, authorId) : fetchAudienceIds(company, chosen);

/** An author who narrows the audience waits no more for those left out. What they have read stays on record. */
async function narrowed(company, roll, announcement, reached) {
  if (isDeepStrictEqual(roll.chosen, announcement.chosen)) return roll;
  const readIds = await fetchReadIds(company, announcement);
  const stays = (id) => reached.has(id) || readIds.has(id);
  return { ...roll, askedIds: roll.askedIds.filter(stays), laterIds: roll.laterIds.filter(stays) };
}

/** The roll with everyone who is reached now, and who of them is to be asked. */
function extended(roll, announcement, reachedIds, now) {
  const { chosen, mustConfirm } = announcement;
  const known = new Set([...roll.askedIds, ...roll.laterIds]);
  const isChosenNow = !isDeepStrictEqual(roll.chosen, chosen);
  const newIds = isChosenNow || mustConfirm ? reachedIds.filter((id) => !known.has(id)) : [];
  const list = isChosenNow ? 'askedIds' : 'laterIds';
  const confirmFrom = mustConfirm ? announcement.confirmFrom : 0;
  const askIds = confirmFrom > roll.confirmFrom ? reachedIds : newIds;
  const chase = mustConfirm ? chaseOf(roll.chase, { reachedIds, askIds }, now) : [];
  return {
    askIds,
    roll: { ...roll, [list]: [...roll[list], ...newIds], chosen, confirmFrom, chase },
  };
}

/** Brings an announcement in line with the time and its audience. Resolves to those who have lost it. */
async function advance(transaction, company, id, now) {
  const ref = announcementsOf(company).doc(id);
  const [announcement, before] = await Promise.all(
    [ref, rollRef(company, ref)].map((one) => fetchRow(one, transaction)),
  );
  if (!announcement) return [];

  const { authorId, chosen, isForTeam, isPinned, mustConfirm, publishAt, endsAt } = announcement;
  const state = stateAt(now, announcement);
  const isLive = state === 'live';
  const reached = new Set(isLive ? await fetchReachedIds(company, announcement) : []);
  reached.delete(authorId);
  const keysOf = (ids) => ids.map((memberId) => audienceKey('member', memberId));
  const fields = {
    state,
    audience: [...keysOf([authorId]), ...(isLive && !isForTeam ? chosen : keysOf([...reached]))],
    isStanding: isLive && (isPinned || mustConfirm),
  };
  if (!isDeepStrictEqual(fields, pick(announcement, Object.keys(fields))))
    transaction.update(ref, fields);
  const nextAt = { scheduled: publishAt, live: endsAt }[state];
  if (nextAt) scheduleJob(transaction, courseJob(company, id, nextAt));

  const earlier = before ?? NO_ROLL;
  const kept = await narrowed(company, earlier, announcement, reached);
  const { askIds, roll } = extended(kept, announcement, [...reached], now);
  if (isLive) transaction.set(rollRef(company, ref), stored(roll));
  if (askIds.length > 0) {
    const title = mustConfirm ? msg('Please read and confirm') : msg('New announcement');
    const key = `announcement-${id}-${roll.confirmFrom}-${askIds}`;
    notify(transaction, noticeOf(company, announcement, { key, memberIds: askIds, title }));
  }
  const isRevived = isLive && announcement.state === 'ended';
  if (mustConfirm && (askIds.length > 0 || isRevived))
    scheduleJob(transaction, chaseJob(company, id, now + CHASE_EVERY));
  return [...earlier.askedIds, ...earlier.laterIds].filter((memberId) => !reached.has(memberId));
}

export async function advanceAnnouncement({ companyId, id, now }) {
  const company = companyRef(companyId);
  const lostIds = await inTransaction((transaction) => advance(transaction, company, id, now));
  await withdrawNotices(company, noticeOf(company, { id }).path, lostIds);
}

export async function chaseConfirmations({ companyId, id, now }) {
  const company = companyRef(companyId);
  const announcement = await fetchRow(announcementsOf(company).doc(id));
  if (!announcement || !asksToConfirm(announcement)) return;

  async function keepSilent(ids) {
    const readers = await fetchRowsById(readersOf(company, announcement), ids);
    return ids.filter((memberId, index) => !hasConfirmed(announcement, readers[index]));
  }
  await inTransaction(async (transaction) => {
    const roll = await fetchRow(rollRef(company, announcement), transaction);
    const { dueIds, chase } = await takeRound(company, roll.chase, keepSilent, now);
    if (!isDeepStrictEqual(chase, roll.chase))
      transaction.update(rollRef(company, announcement), stored({ chase }));
    if (chase.length > 0) scheduleJob(transaction, chaseJob(company, id, now + CHASE_EVERY));
    if (dueIds.length === 0) return;
    const reminder = {
      key: `announcement-chase-${id}-${now}`,
      memberIds: dueIds,
      title: msg('A notice still waits for you to confirm it'),
    };
    notify(transaction, noticeOf(company, announcement, reminder));
  });
}

/** After people have joined or moved, the next sweep takes what must be confirmed to them. */
export async function followPeople(company) {
  const ids = await fetchIds(
    announcementsOf(company).where('mustConfirm', '==', true).where('state', '==', 'live'),
  );
  if (ids.length > 0)
    await inBatch((batch) =>
      ids.forEach((id) => scheduleJob(batch, courseJob(company, id, Date.now()))),
    );
}
