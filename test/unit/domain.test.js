import { randomBytes } from 'node:crypto';
import { parseContact } from '@muster/domain/directory/contact';
import { inviteCodeField } from '@muster/domain/fields';
import { newConversation } from '@muster/domain/chat/conversation';
import { audienceOf, departedReadersOf, splitByReceipt } from '@muster/domain/chat/receipts';
import { drawInviteCode, formatInviteCode } from '@muster/domain/inviteCode';
import { validate } from '@muster/domain/schema';
import { decodeTimes, encodeTimes } from '@muster/domain/storedTimes';
import { excerpt, fold } from '@muster/domain/text';
import fc from 'fast-check';
import { Timestamp } from 'firebase/firestore/lite';

fc.configureGlobal({ seed: 1 });

describe('contacts', () => {
  test.each([
    [' Dana@Harbor.Example ', null, 'dana@harbor.example'],
    ['Dana Reyes <dana@harbor.example>', null, 'dana@harbor.example'],
    ['mailto:dana@harbor.example', null, 'dana@harbor.example'],
    ['(201) 555-0123', 'US', '+12015550123'],
    ['1.201.555.0123', 'US', '+12015550123'],
    ['\u202a+1 201 555 0123\u202c', null, '+12015550123'],
    ['＋１２０１５５５０１２３', null, '+12015550123'],
    ['020 7946 0958', 'GB', '+442079460958'],
    ['0044 20 7946 0958', 'US', '+442079460958'],
    ['(+44) 20 7946 0958', 'US', '+442079460958'],
    ['+44 (0)20 7946 0958', 'US', '+442079460958'],
  ])('%j in %s is %s', (text, country, value) => {
    expect(parseContact(text, country).value).toBe(value);
  });

  test.each([
    ['dana', /email address/],
    ['dana@harbor', /email address/],
    ['a@x.example\nBcc: b@x.example', /email address/],
    ['2015550123', /country code/],
    ['+1 555', /country code/],
  ])('%j is refused with advice', (text, advice) => {
    expect(() => parseContact(text, null)).toThrow(advice);
  });
});

test('an invite code is accepted as it is shown, in lower case', () => {
  const code = drawInviteCode(randomBytes);
  expect(validate(inviteCodeField, ` ${formatInviteCode(code).toLowerCase()}`)).toBe(code);
});

test('a stored time keeps its microseconds through the app and back', () => {
  const times = fc.tuple(fc.integer({ min: 0, max: 4e9 }), fc.integer({ min: 0, max: 999_999 }));
  fc.assert(
    fc.property(times, ([seconds, microseconds]) => {
      const time = new Timestamp(seconds, microseconds * 1000);
      const fields = { sentAt: time, joinedAt: { ann: time }, amount: seconds };
      const cached = JSON.parse(JSON.stringify(decodeTimes(fields)));
      expect(encodeTimes(cached, Timestamp)).toEqual(fields);
    }),
    { numRuns: 2000 },
  );
});

test('text is folded and shortened without being broken', () => {
  expect(fold('Café Zieliński Paweł STRAßE')).toBe('cafe zielinski pawel strasse');
  expect(excerpt(' a\n b ', 5)).toBe('a b');
  expect(excerpt('😀'.repeat(9), 3)).toBe('😀😀…');
});

test('a message waits on those who were members when it was sent and still are', () => {
  const message = { senderId: 'a', sentAt: 10 };
  const conversation = newConversation({
    memberIds: ['a', 'reader', 'waiting', 'joiner', 'rejoiner', 'dismissed'],
    joinedAt: { joiner: 20, rejoiner: 30, waiting: 5 },
    leftAt: { leaver: 15, rejoiner: 15, waiting: 2 },
  });
  const isActive = (id) => id !== 'dismissed';
  const receipts = ['reader', 'leaver', 'rejoiner'].map((memberId) => ({ memberId, readAt: 11 }));

  expect(splitByReceipt(audienceOf(message, conversation, isActive), receipts)).toEqual({
    read: [{ memberId: 'reader', readAt: 11 }],
    unreadIds: ['waiting'],
  });
  expect(departedReadersOf(message, conversation, isActive)).toEqual([
    'leaver',
    'rejoiner',
    'dismissed',
  ]);
});
