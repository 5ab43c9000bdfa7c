import { newMessage, RECALLED } from '@muster/domain/chat/conversation';
import { EVERYONE, mentionFields } from '@muster/domain/chat/mentions';
import { countTallied, MOST_TALLIED, tallyWith } from '@muster/domain/chat/tally';

const BEN = { id: 'ben', name: 'Ben' };

const from = (senderId, sentAt, fields) =>
  newMessage({ id: `message ${sentAt}`, senderId, sentAt, body: 'Hello', ...fields });

const naming = (member) => ({ body: `@${member.name}`, ...mentionFields([member]) });

const after = (messages, lastMessageAt = 0) =>
  messages.reduce((chat, message) => ({ ...chat, ...tallyWith(chat, message) }), {
    memberIds: ['ann', 'ben', 'cat'],
    lastMessageAt,
  });

test.each([
  ['what others sent past the marker', [from('ann', 5), from('ann', 5.001), from('ben', 7)], 1],
  ['a message once, in any order', [from('ann', 7), from('ann', 6), from('ann', 7)], 2],
  ['two that were sent together', [from('ann', 6), from('ann', 6, { id: 'other' })], 2],
  ['no recalled message', [from('ann', 6), from('ann', 6, RECALLED)], 0],
  ['no note or reply', [from('ann', 6, { kind: 'system' }), from('ann', 7, { threadId: 'a' })], 0],
])('a tally counts %s', (title, messages, count) => {
  expect(countTallied(after(messages), 'ben', 5).count).toBe(count);
});

test.each([
  ['by name', [from('ann', 6, naming(BEN))], true],
  ['by @everyone', [from('ann', 6, naming(EVERYONE))], true],
  ['not by their own @everyone', [from('ben', 6, naming(EVERYONE))], false],
  ['not by an id that the text lacks', [from('ann', 6, mentionFields([BEN]))], false],
  ['not by an id that holds theirs', [from('ann', 6, naming({ id: 'x ben', name: 'X' }))], false],
  ['not once it is edited out', [from('ann', 6, naming(BEN)), from('ann', 6)], false],
])('a member is mentioned %s', (title, messages, isMentioned) => {
  expect(countTallied(after(messages), 'ben', 5).isMentioned).toBe(isMentioned);
});

test('a tally says from when it is whole', () => {
  expect(after([from('ann', 9)], 8).talliedFromAt).toBe(8);

  const many = Array.from({ length: MOST_TALLIED + 3 }, (_, index) => from('ann', index + 1));
  const chat = after([...many, many[0]]);
  expect(chat.talliedFromAt).toBe(3);
  expect(countTallied(chat, 'ben', 3).count).toBe(MOST_TALLIED);
});
