import { storeAll } from './company.js';

/** Adds in-app notices, each with at least a `title`. */
export const addNotices = (company, member, notices) =>
  storeAll(
    notices.map((notice, index) => [
      company.ref.collection(`members/${member.id}/notices`).doc(),
      {
        kind: 'tasks',
        body: '',
        path: '/work',
        readAt: null,
        createdAt: Date.now() - index,
        ...notice,
      },
    ]),
  );
