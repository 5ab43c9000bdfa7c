import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { advanceAnnouncement, chaseConfirmations, followPeople } from './course.js';
import { noticePage } from './linkPage.js';
import { exportReaders, remind } from './readership.js';
import { confirm, find, markRead } from './reading.js';
import { allowManagers, remove, save } from './save.js';

export const announcements = areaCallable({
  save,
  remove,
  allowManagers,
  markRead,
  confirm,
  find,
  remind,
  exportReaders,
});

declareArea({
  jobs: { advanceAnnouncement, chaseConfirmations },
  linkPages: { notice: noticePage },
  onAudienceChange: followPeople,
  onMemberChange: (company, member, { hasChanged }) =>
    hasChanged('managerId') && followPeople(company),
  tables: {
    announcements: { fields: ['authorId', 'title', 'body', 'publishedAt', 'chosen', 'version'] },
    readers: {
      file: 'announcement-readers',
      parent: 'announcements',
      fields: ['readBy', 'readAt', 'confirmedAt'],
      rowsPerRead: 100,
    },
  },
});
