import { DAY } from '@muster/domain/time';
import { say } from '@muster/domain/words';
import { addChat, addMessages, savedOf, scheduledOf } from '../../dev/data/chat.js';
import { fetchRow } from '../../functions/platform/database.js';
import { numbered, pushesTo, storedMessages, unreadRepliesOf } from './chat.js';
import { eventsOf } from './events.js';
import { noticesOf } from './notices.js';

const previewIn = async (chat) => say((await fetchRow(chat.ref)).lastMessage.text);

function firstMessageOf(chat) {
  const [{ id: messageId }] = chat.messages;
  return {
    ref: chat.ref.collection('messages').doc(messageId),
    params: { conversationId: chat.id, messageId },
  };
}

/** The chat's rows of repeats.js. */
export const CHAT_REPEATS = {
  async onMessageCreated({ company, ann, eve }) {
    const chat = await addChat(company, { members: [ann, eve], messages: numbered(ann, 1, 2) });
    return {
      events: chat.messages.map(({ id }) => ({
        params: { companyId: company.id, conversationId: chat.id, messageId: id },
      })),
      outcome: async () => [await previewIn(chat), (await pushesTo(eve)).sort()],
      expected: ['Note 2', ['Note 1', 'Note 2']],
    };
  },

  async onMessageUpdated({ company, chat }) {
    const { ref, params } = firstMessageOf(chat);
    const edits = [3, 4].map((revision) => ({ revision, body: `Dock ${revision}` }));
    return {
      events: await eventsOf(company, [ref, ...edits], params),
      outcome: () => previewIn(chat),
      expected: 'Dock 4',
    };
  },

  async onReactionWritten({ company, chat, ben }) {
    const { ref, params } = firstMessageOf(chat);
    const reaction = [ref.collection('reactions').doc(ben.id), { emoji: '👍' }, { emoji: '🎉' }];
    return {
      events: await eventsOf(company, reaction, { ...params, memberId: ben.id }),
      outcome: async () => (await fetchRow(ref)).reactions,
      expected: { [ben.id]: '🎉' },
    };
  },

  async onVoteWritten({ company, chat, ben }) {
    const { ref, params } = firstMessageOf(chat);
    const onTwoDevices = [ref.collection('votes').doc(ben.id), { choices: [0] }, { choices: [1] }];
    return {
      events: await eventsOf(company, onTwoDevices, { ...params, memberId: ben.id }),
      outcome: async () => (await fetchRow(ref)).votes,
      expected: { [ben.id]: [1] },
    };
  },

  async onThreadStateWritten({ company, chat, ben, cat }) {
    const { ref, params } = firstMessageOf(chat);
    const state = ref.collection('threadStates').doc(ben.id);
    const times = [1, 2, 3].map((step) => Date.now() + step);
    await state.set({ follows: true });
    await addMessages(
      chat,
      times.map((sentAt) => ({ from: cat, body: 'Yes', threadId: ref.id, sentAt })),
    );
    const markers = times.slice(0, 2).map((readAt) => ({ readAt }));
    return {
      events: await eventsOf(company, [state, ...markers], { ...params, memberId: ben.id }),
      outcome: async () => (await unreadRepliesOf(company, ben)).map(({ sentAt }) => sentAt),
      expected: times.slice(2),
    };
  },

  async onDepartmentUpdated({ company, ben }) {
    const ref = company.ref.collection('departments').doc('yard');
    await ref.set({ name: 'Yard' });
    const chat = await addChat(company, {
      name: 'Yard',
      audienceKey: 'department:yard',
      members: [ben],
    });
    return {
      events: await eventsOf(company, [ref, { name: 'Dock' }, { name: 'Docks' }], {
        departmentId: ref.id,
      }),
      outcome: async () => (await fetchRow(chat.ref)).name,
      expected: 'Docks',
    };
  },

  async onWorkplacesUpdated({ company, ben }) {
    const chat = await addChat(company, {
      name: 'Head office',
      audienceKey: 'workplace:main',
      members: [ben],
    });
    return {
      events: await eventsOf(company, [
        company.ref,
        { officeName: 'Quay' },
        { officeName: 'Quayside' },
      ]),
      outcome: async () => (await fetchRow(chat.ref)).name,
      expected: 'Quayside',
    };
  },

  async onSavedMessageWritten({ company, chat, ben }) {
    const saved = [
      ...savedOf(company, ben, chat.messages[0], Date.now() + DAY),
      { remindAt: 1000 },
    ];
    return {
      events: await eventsOf(company, saved, { memberId: ben.id, messageId: saved[0].id }),
      outcome: async () => (await noticesOf(company, ben)).map(({ title }) => title),
      expected: ['Reminder: a message from Ann Tester'],
    };
  },

  async onScheduledMessageWritten({ company, chat, ben }) {
    const draft = scheduledOf(company, chat, { from: ben, body: 'Draft', dueAt: Date.now() + DAY });
    return {
      events: await eventsOf(company, [...draft, { body: 'Final', dueAt: 0 }], {
        messageId: draft[0].id,
      }),
      outcome: async () => (await storedMessages(chat)).slice(1).map(({ body }) => body),
      expected: ['Final'],
    };
  },
};
