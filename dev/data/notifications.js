import { randomUUID } from 'node:crypto';
import { database } from '../../functions/platform/database.js';
import { digest } from '../../functions/platform/digest.js';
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

/** Gives each of these members a registered phone. */
export const addPhones = (company, members) =>
  storeAll(
    members.map(({ id: memberId }) => {
      const token = randomUUID();
      const address = { platform: 'android', token, apnsEnvironment: null, channelSet: 0 };
      return [
        database().collection('pushDevices').doc(digest(token)),
        { ...address, companyId: company.id, memberId, signIn: 0, updatedAt: Date.now() },
      ];
    }),
  );
