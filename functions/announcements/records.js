import { mayManage } from '@muster/domain/announcements/announcement';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { denied } from '../platform/callable.js';
import { fetchRow, fetchRows } from '../platform/database.js';

export const announcementsOf = (company) => company.collection('announcements');

// These are apart from the announcement, whose every change would cost each member a read.
export const readersOf = (company, { id }) =>
  announcementsOf(company).doc(id).collection('readers');
export const versionsOf = (company, { id }) =>
  announcementsOf(company).doc(id).collection('versions');
export const rollRef = (company, { id }) =>
  announcementsOf(company).doc(id).collection('rolls').doc('all');

export const NO_ROLL = { askedIds: [], laterIds: [], chase: [], confirmFrom: 0 };

export const markRef = (company, memberId, { id }) =>
  company.collection(`members/${memberId}/announcementsRead`).doc(id);

export async function fetchAnnouncement({ input, company }) {
  const announcement = await fetchRow(announcementsOf(company).doc(input.announcementId));
  if (!announcement) throw new Refusal(t('This announcement was deleted.'), { code: 'not-found' });
  return announcement;
}

export const fetchReadIds = async (company, announcement) =>
  new Set((await fetchRows(readersOf(company, announcement))).flatMap(({ readBy }) => readBy));

export function checkManager(announcement, caller) {
  if (!mayManage(announcement, caller)) throw denied(t('Only its author or an admin can do this.'));
  return announcement;
}

export const fetchManaged = async (call) =>
  checkManager(await fetchAnnouncement(call), call.caller);

export const noticeOf = (company, { id, title, mustConfirm }, notice) => ({
  companyId: company.id,
  kind: 'announcements',
  body: title,
  path: `/announcements/${id}`,
  ...(mustConfirm && {
    link: { kind: 'notice', subjectId: id, headline: msg('Please read and confirm a notice.') },
  }),
  ...notice,
});
