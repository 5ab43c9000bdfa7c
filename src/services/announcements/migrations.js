import { PLAIN_ANNOUNCEMENT } from '@muster/domain/announcements/announcement';

/** An announcement was written by its author's device, and now is by the server. */
export const announcementMigration = {
  format: 2,
  shelf: 'outbox',
  change(item) {
    const [collection, announcementId] = item.path.split('/').slice(-2);
    if (collection !== 'announcements') return item;
    const { title, body } = item.fields;
    const call = {
      name: 'announcements.save',
      input: { title, body, announcementId, writeId: item.id },
    };
    return { ...item, fields: { ...PLAIN_ANNOUNCEMENT, ...item.fields }, call };
  },
};
