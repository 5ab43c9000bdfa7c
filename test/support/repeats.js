import { MINUTE } from '@muster/domain/time';
import { getAuth } from 'firebase-admin/auth';
import { addUrgentSend, urgentInput } from '../../dev/data/alerts.js';
import { addChat } from '../../dev/data/chat.js';
import { addMedia, hummedVoice } from '../../dev/data/media.js';
import { leaveOn, reportOf, requestOf, taskOf } from '../../dev/data/office.js';
import { ROTA } from '../../dev/data/rota.js';
import { customerOf, leadOf, orderOf } from '../../dev/data/sales.js';
import { callerFor, deliveriesTo, ports } from '../../dev/drive/backend.js';
import { untilTriggersIdle } from '../../dev/drive/triggers.js';
import { reportStatus } from '../../dev/fakes/gateway.js';
import { functionUrl } from '../../dev/stack/settings.js';
import { attemptIdOf } from '../../functions/alerts/outcome.js';
import { issueAnswerLink } from '../../functions/delivery/links.js';
import { loadJobHandlers } from '../../functions/platform/sweep.js';
import { linkMailboxOf, mailAccountRef, unlinkMailboxOf } from '../../functions/mail/accounts.js';
import { syncAccount } from '../../functions/mail/sync.js';
import { database, fetchRow, fetchRows, stored } from '../../functions/platform/database.js';
import { CHAT_REPEATS } from './chatRepeats.js';
import { eventsOf } from './events.js';
import { press } from './frontLine.js';
import { runJobsOf } from './jobs.js';
import { openMailbox, startImapKit } from './mail.js';
import { noticesOf } from './notices.js';
import { REQUEST_REPEATS } from './requestRepeats.js';

const creationOf = async (company, document) =>
  (await eventsOf(company, document)).map(({ params, data }) => ({ params, data: data.after }));

const memberEvents = (company, { id }, ...versions) =>
  eventsOf(company, [company.ref.collection('members').doc(id), ...versions], { memberId: id });

const valuesOf = async (query, field) => (await fetchRows(query)).map((row) => row[field]);

const titlesFor = (company, member) => async () =>
  (await noticesOf(company, member)).map(({ title }) => title).sort();

const textsTo = async (to) => (await deliveriesTo(to)).map(({ text }) => text).sort();

/**
 * A row for each trigger, schedule and HTTP function. It takes an `addShift()`, and resolves to its
 * `events` in their true order, and the `expected` result of `outcome()`. `run(event)` is the function
 * itself unless given: a schedule is run for this company alone, since other tests share the backend.
 */
export const REPEATS = {
  ...CHAT_REPEATS,
  ...REQUEST_REPEATS,

  async onBroadcastCreated({ company, eve }) {
    const notice = {
      memberIds: [eve.id],
      kind: 'tasks',
      title: 'New',
      body: 'Count',
      path: '/work',
      createdAt: 0,
    };
    return {
      events: await creationOf(company, [company.ref.collection('broadcasts').doc(), notice]),
      outcome: async () => [await titlesFor(company, eve)(), await textsTo(eve.id)],
      expected: [['New'], ['Count']],
    };
  },

  async onMemberUpdated({ company, ann, cat, eve }) {
    const request = requestOf(company, { from: cat, ...leaveOn('2099-01-05') });
    await eventsOf(company, request);
    return {
      events: await memberEvents(
        company,
        cat,
        { managerId: null },
        { managerId: eve.id, role: 'admin' },
        { managerId: ann.id, role: 'manager' },
      ),
      outcome: async () => [
        await valuesOf(request[0].parent, 'approverId'),
        (await getAuth().getUser(cat.userId)).customClaims.role,
      ],
      expected: [[ann.id], 'manager'],
    };
  },

  async onMediaCreated({ company, ann }) {
    await addMedia(company, {
      uploader: ann,
      parent: `members/${ann.id}`,
      content: hummedVoice(1),
    });
    const { docs } = await company.ref.collection('media').get();
    const jobs = database().collection('jobs').where('companyId', '==', company.id);
    return {
      events: docs.map((data) => ({ params: { companyId: company.id }, data })),
      outcome: () => valuesOf(jobs.where('kind', '==', 'checkMedia'), 'tries'),
      expected: [0],
    };
  },

  onReportWritten: async ({ company, cat, eve }) => ({
    events: await eventsOf(company, [
      ...reportOf(company, { from: cat, periodStart: '2027-01-04' }),
      { revision: 2 },
    ]),
    outcome: titlesFor(company, eve),
    expected: ['Cat Tester sent a daily report', 'Cat Tester updated a daily report'],
  }),

  async onCommentCreated({ company, cat, eve }) {
    const [ref, task] = taskOf(company, { from: eve, to: [cat] });
    await ref.set(stored(task));
    const comment = { parentType: 'task', parentId: ref.id, authorId: cat.id, text: 'Done' };
    return {
      events: await creationOf(company, [ref.collection('comments').doc(), comment]),
      outcome: titlesFor(company, eve),
      expected: ['Cat Tester commented on a task'],
    };
  },

  onLeadWritten: async ({ company, ben }) => ({
    events: await eventsOf(company, [...leadOf(company, { owner: ben }), { stage: 'qualified' }]),
    outcome: () => valuesOf(company.ref.collection('salesSummaries'), 'stages'),
    expected: [{ new: 0, contacted: 0, qualified: 1, lost: 0, converted: 0 }],
  }),

  async onCustomerWritten({ company, ben }) {
    const customer = customerOf(company, { owner: ben });
    await eventsOf(company, orderOf(company, { customer, amount: 5 }));
    return {
      events: await eventsOf(company, [
        ...customer,
        { name: 'Frost Ltd' },
        { name: 'Frost Group' },
      ]),
      outcome: () => valuesOf(company.ref.collection('orders'), 'customerName'),
      expected: ['Frost Group'],
    };
  },

  async onOrderWritten({ company, ben }) {
    const customer = customerOf(company, { owner: ben });
    const order = orderOf(company, { customer, amount: 5, closedAt: Date.UTC(2026, 5, 15) });
    return {
      events: await eventsOf(company, [...order, { amount: 7 }]),
      outcome: () => valuesOf(company.ref.collection('salesSummaries'), 'won'),
      expected: [{ '2026-06-01': { USD: 700 } }],
    };
  },

  async answer({ company, ben }) {
    const link = await issueAnswerLink(
      company.ref,
      { kind: 'shifts', subjectId: null },
      { memberId: ben.id, contact: ben.email, locale: 'en' },
    );
    await company.ref.update(ROTA);
    return {
      events: ['on'],
      run: (choice) => press(link, choice),
      outcome: async () =>
        (await company.ref.collection('members').doc(ben.id).get()).get('wantsExtraShifts'),
      expected: true,
    };
  },

  async gatewayStatus({ company, chat, ben }) {
    await addUrgentSend(company, {
      message: chat.messages[0],
      channel: 'call',
      alerts: [{ to: ben, status: 'queued' }],
    });
    const alerts = company.ref.collection('alerts');
    const id = attemptIdOf(company, (await fetchRows(alerts))[0]);
    return {
      events: ['queued', 'delivered', 'answered'],
      run: (status) => reportStatus(functionUrl(ports, 'gatewayStatus'), { id, status }),
      outcome: () => valuesOf(alerts, 'status'),
      expected: ['answered'],
    };
  },

  async sweepJobs({ company, ann, ben }) {
    const messages = [{ from: ann, body: 'Call me' }];
    await addChat(company, { members: [ann, ben], messages });
    await untilTriggersIdle();
    return {
      events: [16, 90].map((minutes) => Date.now() + minutes * MINUTE),
      run: (now) => runJobsOf(company, now),
      outcome: async () => (await textsTo(ben.email)).length,
      expected: 1,
    };
  },

  async sweepUrgentJobs({ company, chat, ann, cat, eve }) {
    const call = await callerFor(ann);
    const { sendId } = await call(
      'alerts.sendUrgent',
      urgentInput(chat, [cat], { keepTrying: true }),
    );
    const job = {
      companyId: company.id,
      sendId,
      step: 'otherChannel',
      now: Date.now() + 3 * MINUTE,
    };
    // As if two sweeps had each died after the work, and left its job behind.
    await Promise.all([job, job].map((await loadJobHandlers()).escalateAlerts));
    return {
      events: [7, 8].map((minutes) => Date.now() + minutes * MINUTE),
      run: (now) => runJobsOf(company, now),
      outcome: async () => [(await textsTo(cat.phone)).length, await titlesFor(company, eve)()],
      expected: [2, ['Cat Tester has not confirmed an urgent alert from Ann Tester']],
    };
  },

  async pollMailboxes({ company, eve }) {
    const server = await startImapKit();
    const mailbox = openMailbox(server, eve.email);
    const link = async () => {
      await linkMailboxOf(company.ref, eve, mailbox.login);
      return fetchRow(mailAccountRef(company.ref, eve.id));
    };
    const events = [await link(), await link()];
    await mailbox.receive({ subject: 'Sign today', isFlagged: true });
    return {
      events,
      run: (account) => syncAccount(company.ref, account),
      outcome: titlesFor(company, eve),
      expected: ['Important mail from news@supplier.example'],
      cleanUp: () => unlinkMailboxOf(company.ref, eve.id).then(server.stop),
    };
  },
};
