import { randomUUID } from 'node:crypto';
import { mentionFields, mentionsIn } from '@muster/domain/chat/mentions';
import { MINUTE } from '@muster/domain/time';
import { addChat, chatStateOf, savedOf } from '../../data/chat.js';
import { storeAll } from '../../data/company.js';
import { drawnPhoto, hummedVoice, writtenFile } from '../../data/media.js';

const DAY_IN_MINUTES = 24 * 60;

const STOCK = 'Aisle,Item,Pallets\n1,Cement,42\n2,Plasterboard,18\n3,Timber,27\n';

const album = () => [0, 1, 2, 3, 4].map((variant) => drawnPhoto('shelves', variant));

// Each line is [sender, minutes ago, text, extras]. `behind` is how many lines a person has yet to read.
const CHATS = [
  {
    name: 'Warehouse',
    who: ['dana'],
    departments: ['warehouse'],
    description: 'Docks, stock and shifts. Gate office: (201) 555-0142',
    pinnedBy: ['dana', 'tom'],
    behind: { jonas: 1, ana: 1, sam: 1 },
    lines: [
      ['tom', DAY_IN_MINUTES + 90, 'Aisle 7 needs a recount before Friday. Who has an hour?'],
      ['priya', DAY_IN_MINUTES + 82, 'I can take it after the returns are booked.'],
      ['priya', DAY_IN_MINUTES + 20, 'Aisle 7 as it stands.', { media: album }],
      [
        'dana',
        160,
        'Morning all. *Two trucks* are due before noon:\n- Northgate, 18 pallets\n- Bayside, `PO 48213`',
        { isPinned: true },
      ],
      [
        'tom',
        58,
        'First one is unloaded. 18 pallets, none damaged.',
        { likedBy: ['dana', 'priya', 'jonas', 'sam'] },
      ],
      ['priya', 50, 'Was the cement on it?', { threadOf: 4 }],
      ['tom', 47, 'Six pallets. The rest is on the second.', { threadOf: 4 }],
      ['dana', 45, 'Good. Put it in aisle 1.', { threadOf: 4 }],
      ['priya', 14, 'The leveller on dock 2 is stuck again.'],
      ['priya', 13, '', { media: () => hummedVoice(12) }],
      ['dana', 3, 'Dock 2 is closed until 14:00. Please use dock 4.', { isReply: true }],
    ],
  },
  {
    name: 'Field Sales',
    who: ['omar', 'dana', 'henrik', 'francois', 'lucy', 'ravi', 'tessa', 'diego'],
    behind: { dana: 3, diego: 3 },
    lines: [
      ['henrik', 200, 'We are at 82% of the month’s target. Good work.'],
      ['lucy', 21, 'Just left Northgate Builders. They want 40 pallets a month.'],
      ['lucy', 20, 'Their current supplier is 4% cheaper.'],
      ['omar', 7, 'can we match their price if they collect?', { to: 'dana' }],
    ],
  },
  {
    name: 'Everyone',
    audienceKey: 'everyone',
    onlyOwnersChange: true,
    who: ['grace'],
    behind: { dana: 2, ben: 2, eli: 2, ana: 2, mateo: 1 },
    lines: [
      [
        'amara',
        3 * DAY_IN_MINUTES,
        'The new handbook is at https://intranet.harbor.example/handbook',
      ],
      [
        'grace',
        2 * DAY_IN_MINUTES,
        'Where shall we hold the summer party?',
        { options: ['The yard', 'Bayside beach', 'A bowling alley'] },
      ],
      ['amara', 105, 'Jonas Weber joins the warehouse team today.'],
      ['grace', 103, 'Welcome, Jonas!'],
    ],
  },
  {
    name: 'Month end',
    who: ['mei', 'dana', 'priya'],
    departments: ['finance'],
    lines: [
      [
        'mei',
        DAY_IN_MINUTES + 240,
        'Stock figures are due on Thursday at noon.',
        { savedBy: 'dana' },
      ],
      ['priya', DAY_IN_MINUTES + 200, 'All counted except aisle 7.'],
      [
        'priya',
        DAY_IN_MINUTES + 199,
        '',
        { media: () => writtenFile('Stock count.csv', STOCK, 'text/csv') },
      ],
    ],
  },
  {
    who: ['dana', 'priya'],
    behind: { dana: 2 },
    lines: [
      ['dana', 75, 'Did the shrink wrap arrive?'],
      ['priya', 31, 'Only half of it. The rest comes tomorrow.'],
      ['priya', 30, '', { media: () => hummedVoice(24) }],
    ],
  },
  {
    who: ['dana', 'tom'],
    lines: [
      ['tom', 56, 'Do you have ten minutes for the March rota?'],
      ['dana', 54, 'Yes, after lunch.'],
    ],
  },
  {
    who: ['dana', 'mei'],
    lines: [
      ['mei', DAY_IN_MINUTES + 30, 'The forklift service invoice is waiting for you.'],
      ['dana', DAY_IN_MINUTES + 12, 'Thanks, approved.'],
    ],
  },
  {
    who: ['dana', 'omar'],
    lines: [['omar', 2 * DAY_IN_MINUTES, 'Can Transport reach Bayside by 8?']],
  },
  { who: ['dana', 'grace'], lines: [['grace', 3 * DAY_IN_MINUTES, 'See you on Monday']] },
];

const pollOf = (options, members) => ({
  kind: 'poll',
  poll: { options, allowsMany: false },
  votes: Object.fromEntries(
    members.slice(4).map(({ id }, index) => [id, [(index % 5) % options.length]]),
  ),
});

async function seedChat(
  company,
  { who, departments = [], pinnedBy = [], behind = {}, lines, ...fields },
) {
  const { people } = company;
  const inDepartments = Object.keys(people).filter((key) =>
    fields.audienceKey ? people[key].active : departments.includes(people[key].departmentId),
  );
  const keys = [...new Set([...who, ...inDepartments])];
  const linesReadBy = (key) => lines.length - (behind[key] ?? 0);

  const members = keys.map((key) => people[key]);
  const ids = lines.map(() => randomUUID());

  function contentOf(text, index, { to, media, likedBy = [], isReply, threadOf, options } = {}) {
    const body = to ? `@${people[to].name} ${text}` : text;
    return {
      body,
      media: media?.(),
      ...mentionFields(mentionsIn(body, members)),
      ...(options && pollOf(options, members)),
      threadId: ids[threadOf] ?? null,
      replyToId: isReply ? ids[index - 1] : null,
      reactions: Object.fromEntries(likedBy.map((key) => [people[key].id, '👍'])),
    };
  }

  const messages = lines.map(([sender, minutesAgo, text, extras], index) => ({
    id: ids[index],
    from: people[sender],
    ...contentOf(text, index, extras),
    sentAt: Date.now() - minutesAgo * MINUTE,
    readBy: keys
      .filter((key) => key !== sender && index < linesReadBy(key))
      .map((key) => people[key]),
  }));
  const extrasOf = (index) => lines[index][3] ?? {};
  const pins = messages.flatMap(({ id, sentAt }, index) =>
    extrasOf(index).isPinned ? { id, sentAt } : [],
  );
  const chat = await addChat(company, { ...fields, pins, members, messages });
  const bookmarks = chat.messages.flatMap((message, index) => {
    const member = people[extrasOf(index).savedBy];
    return member ? [savedOf(company, member, message)] : [];
  });
  await storeAll(bookmarks);

  await storeAll(
    keys.map((key) =>
      chatStateOf(company, people[key], chat, {
        pinned: pinnedBy.includes(key),
        readAt: messages[linesReadBy(key) - 1].sentAt,
      }),
    ),
  );
}

export default async function seedChats(company) {
  for (const chat of CHATS) await seedChat(company, chat);
}
