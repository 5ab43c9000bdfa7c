import { newMessage, previewOf, RECALLED } from '@muster/domain/chat/conversation';
import { mentionChoices, mentionIdsIn } from '@muster/domain/chat/mentions';
import { parseSearch, splitAtHit, termsOf } from '@muster/domain/search/textTerms';
import { LIMITS } from '@muster/domain/limits';
import { describeMedia, mediaUrlOf } from '@muster/domain/media/reference';
import fc from 'fast-check';
import { searchMessages } from '../../src/services/chat/search';
import { backend, client } from '../native/support/backend';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('../../src/services/backend/connect', () => ({
  connect: async () => require('../native/support/backend').client,
}));

const ID = '11111111-2222-4333-8444-555555555555';

function isFound(query, text) {
  const { terms, matches } = parseSearch(query);
  return matches(text) && terms.every((term) => termsOf(text).includes(term));
}

test.each([
  ['仓库', '明天去仓库盘点', true],
  ['库', '明天去仓库盘点', true],
  ['仓盘', '明天去仓库盘点', false],
  ['a3', '去A3仓库', true],
  ['cafe', 'Café', true],
  ['PALLET 18', '18 pallets, none damaged', true],
  ['inv-2027', 'See INV/2027/0042', true],
  ['fire', '⚠️Fire drill', true],
  ['склад', 'На складе', true],
  ['창고', '내일 창고에서', true],
  ['docker', 'dock', false],
  ['dock 4', 'dock 42', false],
])('a search for %s in %s: %s', (query, text, expected) => {
  expect(isFound(query, text)).toBe(expected);
});

test('any text is found by each of its own words', () => {
  const words = fc.array(fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(words, (some) => some.every((word) => isFound(word, some.join(' ')))),
    { seed: 1 },
  );
});

test('a hit is shown in its own spelling, with what surrounds it', () => {
  expect(splitAtHit('Große Straße 5', 'strasse')).toEqual(['Große ', 'Straße', ' 5']);
  expect(splitAtHit(`${'x'.repeat(99)} dock`, 'dock')).toEqual([`…${'x'.repeat(29)} `, 'dock', '']);
});

describe('across chats', () => {
  const search = (text) => searchMessages({ companyId: 'acme', conversationIds: ['a', 'b'], text });

  beforeAll(() => {
    for (let sentAt = 1; sentAt <= 500; sentAt += 1) {
      const body = sentAt === 3 ? 'Delivery van' : 'Delivery';
      const path = `companies/acme/conversations/${sentAt % 7 ? 'a' : 'b'}/messages/${sentAt}`;
      backend.put(path, newMessage({ body, sentAt }));
    }
  });

  test('each page continues the last, newest first, with no hole and no repeat', async () => {
    let page = { fetchMore: () => search('deliv') };
    while (page.fetchMore) {
      page = await page.fetchMore();
      expect(page.hits.map(({ sentAt }) => sentAt)).toEqual(
        page.hits.map((_, index) => 500 - index),
      );
    }
    expect(page.hits).toHaveLength(500);
  });

  test('a common word beside a rare one does not read the history', async () => {
    const queries = jest.spyOn(client, 'fetchQuery');
    expect(await search('delivery van')).toMatchObject({ hits: [{ sentAt: 3 }], fetchMore: null });
    expect(queries).toHaveBeenCalledTimes(4);
  });
});

test('mentions are whole names, and an email address is none', () => {
  const members = ['Ann', 'Ann Lee', 'B. (Bo) Ito'].map((name) => ({ id: name, name }));
  expect(mentionIdsIn('@Ann Lee, ask @B. (Bo) Ito', members)).toEqual(['Ann Lee', 'B. (Bo) Ito']);
  expect(mentionIdsIn('@Anna, write to hr@Ann.example', members)).toEqual([]);
  expect(mentionIdsIn('请@everyone注意', members)).toHaveLength(3);
  expect(mentionChoices('Hi @le', members)).toEqual({ choices: [members[1]], length: 2 });
  expect(mentionChoices('hr@an', members).choices).toEqual([]);
});

test.each([
  [{ kind: 'voice', durationS: 60 }, 'Voice message, 1:00'],
  [{ kind: 'image' }, 'Photo'],
  [{ kind: 'image', body: 'Dock 2' }, 'Photo: Dock 2'],
  [{ kind: 'file', mediaUrl: mediaUrlOf(ID, { name: 'Q1 & Q2.pdf' }) }, 'Q1 & Q2.pdf'],
  [{ kind: 'file', ...RECALLED }, 'Message recalled'],
])('the preview of %j', (fields, text) => {
  expect(previewOf(newMessage(fields)).text).toBe(text);
});

test('a media URL that lies stays within bounds', () => {
  const url = mediaUrlOf(ID, { size: 1e15, width: 0, height: 'tall', waveform: '<b>' });
  expect(describeMedia(url)).toMatchObject({
    size: LIMITS.fileBytes,
    width: 1,
    height: 1,
    waveform: '0',
  });
});
