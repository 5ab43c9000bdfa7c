import { isDeepStrictEqual } from 'node:util';
import { mayAnnounce } from '@muster/domain/announcements/announcement';
import {
  allowManagersSchema,
  announcementIdSchema,
  saveAnnouncementSchema,
} from '@muster/domain/announcements/schemas';
import { addDays, instantOf } from '@muster/domain/calendar';
import { audienceKey } from '@muster/domain/directory/audience';
import { pick, resolveEdit } from '@muster/domain/edits';
import { hasStep, withStep } from '@muster/domain/history';
import { Refusal } from '@muster/domain/refusal';
import { hasRole } from '@muster/domain/roles';
import { recordTerms } from '@muster/domain/search/records';
import { msg, t } from '@muster/domain/words';
import { checkAudience, fetchAudienceIdsUnder } from '../directory/audiences.js';
import { orgAction } from '../directory/orgAction.js';
import { withdrawNotices } from '../notifications/settle.js';
import { action, denied } from '../platform/callable.js';
import { database, fetchRow, inBatch, inTransaction, stored } from '../platform/database.js';
import { wholeOrEdit } from '../platform/edits.js';
import { runJobNow, scheduleJob } from '../platform/jobs.js';
import { advanceAnnouncement, courseJob } from './course.js';
import {
  announcementsOf,
  checkManager,
  fetchManaged,
  fetchReadIds,
  markRef,
  noticeOf,
  versionsOf,
} from './records.js';

const wordingOf = (announcement) => pick(announcement, ['title', 'body', 'mediaUrls']);

const draftBy = (author, writeId) => ({
  authorId: author.id,
  clientId: writeId,
  isForTeam: !hasRole(author, 'admin'),
  state: 'scheduled',
  audience: [audienceKey('member', author.id)],
  isStanding: false,
  version: 0,
  confirmFrom: 1,
});

async function checkChoices(
  company,
  { chosen, isForTeam, authorId, endsAt, publishedAt },
  changes,
) {
  if (endsAt && endsAt <= publishedAt)
    throw new Refusal(t('It cannot end before it starts.'), { field: 'lastDate' });
  if (!changes.chosen) return;
  await checkAudience(company, chosen, { field: 'chosen' });
  if (isForTeam && (await fetchAudienceIdsUnder(company, chosen, authorId)).length === 0)
    throw new Refusal(t('None of these people reports to you.'), { field: 'chosen' });
}

async function applySave(transaction, { input, caller, company }) {
  const { announcementId, writeId, seen, asksAgain, ...changes } = input;
  const ref = announcementsOf(company).doc(announcementId);
  const [existing, settings] = await Promise.all([fetchRow(ref, transaction), fetchRow(company)]);
  if (hasStep(existing, writeId)) return;
  if (!mayAnnounce(caller, settings)) throw denied(t('Only admins can publish announcements.'));
  if (existing) checkManager(existing, caller);
  if (!existing && seen) throw new Refusal(t('This announcement was deleted.'));

  const now = Date.now();
  const { id, ...before } = existing ?? draftBy(caller, writeId);
  const edited = { ...before, ...resolveEdit(before, { changes, seen }) };
  const version = before.version + Number(!isDeepStrictEqual(wordingOf(edited), wordingOf(before)));
  const announcement = {
    ...edited,
    version,
    confirmFrom: asksAgain ? version : before.confirmFrom,
    // An author who is an admin no more reaches only their own people.
    isForTeam: before.isForTeam || !hasRole(caller, 'admin'),
    publishedAt:
      before.state === 'scheduled' ? Math.max(edited.publishAt, now) : before.publishedAt,
    endsAt: edited.lastDate && instantOf(addDays(edited.lastDate, 1), '00:00', settings.timeZone),
    terms: recordTerms('announcements', edited),
    history: withStep(before, {
      event: existing ? 'edited' : 'created',
      memberId: caller.id,
      writeId,
    }),
    updatedAt: now,
  };
  await checkChoices(company, announcement, changes);

  transaction.set(ref, stored(announcement));
  if (version > before.version)
    transaction.set(
      versionsOf(company, ref).doc(String(version)),
      stored({ ...wordingOf(edited), at: now }),
    );
  scheduleJob(transaction, courseJob(company, ref.id, now));
}

/** Publishes or schedules an announcement, or edits one. With `asksAgain`, earlier confirmations stop counting. */
export const save = action(
  { schema: wholeOrEdit(saveAnnouncementSchema, ['announcementId', 'writeId']) },
  async (call) => {
    await inTransaction((transaction) => applySave(transaction, call));
    await runJobNow(courseJob(call.company, call.input.announcementId), advanceAnnouncement);
  },
);

/** Its readers' marks go first, since they count against what each has yet to open. */
export const remove = action({ schema: announcementIdSchema }, async (call) => {
  const { company } = call;
  const announcement = await fetchManaged(call);
  const readIds = await fetchReadIds(company, announcement);
  await inBatch((batch) =>
    readIds.forEach((id) => batch.delete(markRef(company, id, announcement))),
  );
  await withdrawNotices(company, noticeOf(company, announcement).path);
  await database().recursiveDelete(announcementsOf(company).doc(announcement.id));
});

export const allowManagers = orgAction(
  allowManagersSchema,
  ({ input: { isOn }, company, transaction, log }) => {
    transaction.update(company, { managersAnnounce: isOn });
    log(isOn ? msg('Let managers announce to their people') : msg('Kept announcements to admins'));
  },
);
