import { announcementIdSchema as schema } from '@muster/domain/announcements/schemas';
import { yetToRead } from '@muster/domain/announcements/readers';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { FieldValue } from 'firebase-admin/firestore';
import { activeMembersOf } from '../directory/members.js';
import { notifyNow } from '../notifications/notifyNow.js';
import { sendReminder } from '../notifications/reminders.js';
import { withdrawNotices } from '../notifications/settle.js';
import { action } from '../platform/callable.js';
import { database, fetchRow, fetchRows, inBatch, stored } from '../platform/database.js';

const announcementRef = (company, id) => company.collection('announcements').doc(id);

// Apart from the announcement, whose every change would cost each member a read.
const readersRef = (company, id) => announcementRef(company, id).collection('readers').doc('all');

const markRef = (company, memberId, id) =>
  company.collection('members').doc(memberId).collection('announcementsRead').doc(id);

async function fetchAnnouncement(company, id) {
  const announcement = await fetchRow(announcementRef(company, id));
  if (!announcement) throw new Refusal(t('This announcement was deleted.'), { code: 'not-found' });
  return announcement;
}

const noticeOf = (companyId, { id, title }) => ({
  companyId,
  kind: 'announcements',
  body: title,
  path: `/announcements/${id}`,
});

export const announce = (companyId, announcement) =>
  notifyNow({
    ...noticeOf(companyId, announcement),
    key: `announcement-${announcement.id}`,
    memberIds: null,
    title: msg('New announcement'),
  });

export const markRead = action({ schema }, async ({ input, caller, company }) => {
  const { id, publishedAt } = await fetchAnnouncement(company, input.announcementId);
  const mark = markRef(company, caller.id, id);
  await database()
    .batch()
    .set(mark, stored({ publishedAt }))
    .set(readersRef(company, id), { readBy: FieldValue.arrayUnion(caller.id) }, { merge: true })
    .commit();
});

export const remind = action({ who: 'admin', schema }, async ({ input, company }) => {
  const [announcement, readers, members] = await Promise.all([
    fetchAnnouncement(company, input.announcementId),
    fetchRow(readersRef(company, input.announcementId)),
    fetchRows(activeMembersOf(company).select()),
  ]);
  await sendReminder({
    ...noticeOf(company.id, announcement),
    key: `announcement-reminder-${announcement.id}`,
    memberIds: yetToRead(announcement, readers, members).map(({ id }) => id),
    title: msg('Please read this announcement'),
  });
});

/** Its readers' marks go first, since they count against what each has yet to open. */
export const remove = action(
  { who: 'admin', schema },
  async ({ input: { announcementId: id }, company }) => {
    const { readBy = [] } = (await fetchRow(readersRef(company, id))) ?? {};
    await inBatch((batch) =>
      readBy.forEach((memberId) => batch.delete(markRef(company, memberId, id))),
    );
    await withdrawNotices(company, noticeOf(company.id, { id }).path);
    await database().recursiveDelete(announcementRef(company, id));
  },
);
