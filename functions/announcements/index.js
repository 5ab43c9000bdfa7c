import { toRow } from '@muster/domain/storedTimes';
import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { onDocumentCreated } from '../platform/triggers.js';
import { announce, markRead, remind, remove } from './actions.js';

const document = 'companies/{companyId}/announcements/{announcementId}';

export const announcements = areaCallable({ markRead, remind, remove });

export const onAnnouncementCreated = onDocumentCreated({ document }, (event) =>
  announce(event.params.companyId, toRow(event.data)),
);

declareArea({
  tables: {
    announcements: { fields: ['authorId', 'title', 'body', 'publishedAt'] },
    readers: {
      file: 'announcement-readers',
      parent: 'announcements',
      fields: ['readBy'],
      rowsPerRead: 10,
    },
  },
});
