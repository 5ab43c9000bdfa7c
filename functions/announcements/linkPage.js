import { asksToConfirm, hasConfirmed } from '@muster/domain/announcements/announcement';
import { withoutMarks } from '@muster/domain/formatting';
import { describeMedia } from '@muster/domain/media/reference';
import { t } from '@muster/domain/words';
import { fetchMedia } from '../media/store.js';
import { fetchRow } from '../platform/database.js';
import { confirm, fetchMayRead } from './reading.js';
import { announcementsOf, readersOf } from './records.js';

export const noticePage = {
  async open(call) {
    const { company, caller, subjectId } = call;
    const ref = announcementsOf(company).doc(subjectId);
    const [announcement, reader, mayRead] = await Promise.all([
      fetchRow(ref),
      fetchRow(readersOf(company, ref).doc(caller.id)),
      fetchMayRead(call),
    ]);
    if (!announcement || !asksToConfirm(announcement) || !mayRead(announcement)) return null;

    const { title, body, mediaUrls, version } = announcement;
    return {
      title,
      lines: [withoutMarks(body)],
      files: mediaUrls.map((url) => ({
        name: describeMedia(url).name,
        fetchBytes: async () => (await fetchMedia(company, url, ref)).bytes,
      })),
      // The button names its version, so that a page from before an edit confirms nothing.
      ...(hasConfirmed(announcement, reader)
        ? { outcome: t('You have confirmed this.') }
        : { choices: { [version]: t('I have read and understood this') } }),
    };
  },

  answer: (call, version) =>
    confirm.run({ ...call, input: { announcementId: call.subjectId, version: Number(version) } }),
};
