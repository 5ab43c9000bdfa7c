import { LIMITS } from '@muster/domain/limits';
import {
  BAD_FIRST_REVISIONS,
  BAD_LATER_REVISIONS,
  FIRST_REVISION,
  LATER_REVISION,
} from '../support/revisions.js';
import { CLIENT_ID, serverOnly } from '../support/rows.js';

const PHOTO = `media:${CLIENT_ID}?kind=image`;
const CONTENT = { text: 'Dock 2', imageUrls: [PHOTO], voiceUrls: [] };
const NOTE = { authorId: 'owner', workplaceId: 'main', ...CONTENT, ...FIRST_REVISION };
const BAD_NOTES = [
  { text: 'x'.repeat(LIMITS.textLength + 1) },
  { imageUrls: ['https://example.com'] },
  { voiceUrls: 'one' },
  { workplaceId: 'quay' },
];
const ELSEWHERE = { workplaceId: 'quay' };
const AT_TWO_PLACES = {
  people: { manager: ELSEWHERE, admin: ELSEWHERE },
  get: ['owner', 'colleague', 'manager'],
};

const serverWritten = (collection, [field, id], read) => ({
  name: collection,
  path: `${collection}/one`,
  fields: { absentId: 'colleague', [field]: id },
  change: { status: 'taken' },
  where: [[field, '==', id]],
  read,
});

export default [
  serverOnly('/answerLinks/{uid}'),
  serverWritten('sickCalls', ['memberId', 'owner'], ['owner']),
  serverWritten('covers', ['leadId', 'owner'], ['owner', 'admin']),
  serverWritten('shiftOffers', ['memberId', 'owner'], ['owner']),
  {
    ...AT_TWO_PLACES,
    name: 'handover note',
    path: 'handoverNotes/one',
    fields: NOTE,
    change: { ...CONTENT, text: '', ...LATER_REVISION },
    where: [['workplaceId', '==', 'main']],
    list: ['owner', 'colleague'],
    create: ['owner'],
    update: ['owner'],
    badCreates: [...BAD_NOTES, ...BAD_FIRST_REVISIONS],
    badUpdates: [...BAD_NOTES, ...BAD_LATER_REVISIONS],
  },
  {
    ...AT_TWO_PLACES,
    name: 'photo of a handover note',
    path: `media/${CLIENT_ID}`,
    fields: { uploaderId: 'owner', parent: 'handoverNotes/one', url: PHOTO },
    given: { 'handoverNotes/one': NOTE },
  },
];
