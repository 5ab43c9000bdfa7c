import { newMessage, RECALLED } from '@muster/domain/chat/conversation';
import { previewOf } from '@muster/domain/chat/preview';
import { EVERYONE, mentionChoices, mentionFields, mentionsIn } from '@muster/domain/chat/mentions';
import { readInOrder } from '@muster/domain/chat/reading';
import { LIMITS } from '@muster/domain/limits';
import { describeMedia, mediaUrlOf } from '@muster/domain/media/reference';
import { kindsOfMessage } from '@muster/domain/chat/notifications';
import { say } from '@muster/domain/words';
import { searchMessages } from '../../src/services/chat/search';
import { backend, client } from '../native/support/backend';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('../../src/services/backend/connect', () => ({
  connect: async () => require('../native/support/backend').client,
}));

const ID = '11111111-2222-4333-8444-555555555555';

describe('across chats', () => {
  const search = (text) =>
    searchMessages({
      companyId: 'acme',
      conversations: [{ id: 'a' }, { id: 'b' }],
      criteria: { text },
    });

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

describe('among 100 chats', () => {
  const search = (options) =>
    searchMessages({ companyId: 'large', memberId: 'ann', criteria: { text: 'van' }, ...options });
  let queries;

  beforeEach(() => {
    for (let sentAt = 1; sentAt <= 100; sentAt += 1) {
      const path = `companies/large/conversations/${sentAt}`;
      backend.put(path, { memberIds: ['ann'], lastMessageAt: sentAt });
      backend.put(
        `${path}/messages/${sentAt}`,
        newMessage({ body: sentAt % 10 ? 'No' : 'Van', sentAt }),
      );
    }
    queries = jest.spyOn(client, 'fetchQuery').mockClear();
  });

  test('the latest 20 are searched, and the rest once on request', async () => {
    const first = await search();
    expect(first.hits).toMatchObject([{ sentAt: 100 }, { sentAt: 90 }]);
    expect(queries).toHaveBeenCalledTimes(1 + 20);

    const { hits, otherChats, fetchRest } = await first.fetchRest();
    expect([hits.length, otherChats.length, fetchRest]).toEqual([10, 80, null]);
    expect(queries).toHaveBeenCalledTimes(2 + 100);
  });

  test('an abandoned search asks for no further chat', async () => {
    const abandon = new AbortController();
    const rest = (await search({ signal: abandon.signal })).fetchRest();
    abandon.abort();
    await rest;
    expect(queries).toHaveBeenCalledTimes(2 + 20);
  });
});

test.each([
  ['passes what was read in order', [2, 3], false, [2, 3]],
  ['stops at the first that was skipped', [2, 5], false, [2, 3]],
  ['passes the reader’s own message unseen', [2, 4], false, [2, 3, 4]],
  ['stays when only later ones were read', [4, 5], false, []],
  ['stays while unread ones may lie before the run', [2, 3, 4, 5], true, []],
])('the read marker %s', (title, read, hasEarlier, expected) => {
  const messages = [2, 3, 4, 5].map((id) =>
    newMessage({ id, sentAt: id, senderId: id === 3 ? 'me' : 'ben' }),
  );
  const passed = readInOrder(
    { messages, hasEarlier },
    { memberId: 'me', marker: 1, readIds: new Set(read) },
  );
  expect(passed.map(({ id }) => id)).toEqual(expected);
});

describe('mentions', () => {
  const members = ['Ann', 'Ann Lee', 'B. (Bo) Ito'].map((name) => ({ id: name, name }));
  const namesakes = ['one', 'two'].map((id) => ({ id, name: 'Sam Roy' }));
  const idsIn = (...args) => mentionsIn(...args).map(({ id }) => id);

  test.each([
    ['@Ann Lee, ask @B. (Bo) Ito', ['Ann Lee', 'B. (Bo) Ito']],
    ['@Anna, write to hr@Ann.example', []],
    ['@Ann-Marie, @Ann.Lee, @Ann_B and @Ann’Ora', []],
    ['It is @Ann’s. Thanks, @Ann.', ['Ann']],
    ['请@everyone注意', ['everyone']],
  ])('%s mentions %j', (text, ids) => {
    expect(idsIn(text, members)).toEqual(ids);
  });

  test('are offered for a name that is begun, or that several have', () => {
    expect(mentionChoices('Hi @le', members)).toEqual({ choices: [members[1]], length: 2 });
    expect(mentionChoices('hr@an', members).choices).toEqual([]);
    expect(mentionChoices('@Sam Roy', namesakes).choices).toEqual(namesakes);
  });

  test('of a name that two members have mean the one who was picked', () => {
    expect(idsIn('@Sam Roy', namesakes, [namesakes[0]])).toEqual(['one']);
    expect(idsIn('@Sam Roy', namesakes, namesakes)).toEqual(['two']);
    expect(idsIn('@Sam Roy and @Sam Roy', namesakes, namesakes)).toEqual(['one', 'two']);
    expect(() => idsIn('@Sam Roy', namesakes)).toThrow('pick the one you mean');
  });

  test('pass a mute only if the text shows them', () => {
    const kindsFor = (body, mention) =>
      kindsOfMessage(newMessage({ body, ...mentionFields([mention]) }), 'one', { muted: true });
    expect(kindsFor('Hello @Sam Roy', namesakes[0])).toEqual(['mentions']);
    expect(kindsFor('Hello @everyone', EVERYONE)).toEqual(['mentions']);
    expect(kindsFor('Hello @Sam Roy', namesakes[1])).toEqual([]);
    expect(kindsFor('Hello', namesakes[0])).toEqual([]);
    expect(kindsFor('Hello @', { id: 'one', name: '' })).toEqual([]);
  });
});

test.each([
  [{ kind: 'voice', durationS: 60 }, 'Voice message, 1:00'],
  [{ kind: 'image' }, 'Photo'],
  [{ kind: 'image', body: 'Dock 2' }, 'Photo: Dock 2'],
  [{ kind: 'file', mediaUrl: mediaUrlOf(ID, { name: 'Q1 & Q2.pdf' }) }, 'Q1 & Q2.pdf'],
  [{ kind: 'file', ...RECALLED }, 'Message recalled'],
])('the preview of %j', (fields, text) => {
  expect(say(previewOf(newMessage(fields)).text)).toBe(text);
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
