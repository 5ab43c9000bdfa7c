// One record of each kind for the tours of every screen, with names as long as the app allows.
import { alertIdOf, newAlert } from '@muster/domain/alerts/records';
import { EMPTY_NOTE } from '@muster/domain/briefing/notes';
import { addDays } from '@muster/domain/calendar';
import { MAIN_WORKPLACE } from '@muster/domain/directory/workplaces';
import { newConversation, newMessage } from '@muster/domain/chat/conversation';
import { previewOf } from '@muster/domain/chat/preview';
import { LIMITS } from '@muster/domain/limits';
import { slotOf } from '@muster/domain/rota/slots';
import { BLANK_RECORDS } from '@muster/domain/sales/kinds';
import { NEW_TASK } from '@muster/domain/tasks/task';
import { DAY, MINUTE } from '@muster/domain/time';
import {
  judged,
  OFFICE,
  routeOf,
  windingTrack,
  workplaceWith,
} from '../../../dev/data/attendance.js';
import {
  allowanceSince,
  announcementOf,
  firstRevision,
  leaveOn,
  pointsOf,
  recordOf,
  reportOf,
  requestOf,
  taskOf,
} from '../../../dev/data/office.js';
import { rotaOf } from '../../../dev/data/rota.js';
import { SHIFT_DATE, TOUR_SERIES } from './stops.js';

// Wider than a small phone, and with nowhere to break.
const LONG_WORD = ' Wolfeschlegelsteinhausenbergerdorffvoralternwaren';

const long = (start, length = LIMITS.nameLength) => start.padEnd(length, LONG_WORD);
const longer = (start) => long(start, LIMITS.titleLength);

const SHIFT_TYPE = {
  name: long('Dawn', LIMITS.shiftNameLength),
  start: '06:00',
  end: '14:00',
  breakMinutes: 30,
};

export const TOUR_COMPANY = {
  name: long('Acme'),
  officeName: long('Head office'),
  shiftTypes: [SHIFT_TYPE],
  ...OFFICE,
  leaveTypes: { annual: allowanceSince(2026) },
};

const person = (name, title) => ({ name: long(name), title: long(title), departmentId: 'yard' });

/** The tour is Ann's. She manages Ben, and reports to Cat. */
export const TOUR_PEOPLE = {
  ann: { ...person('Ann', 'Foreman'), role: 'admin', manager: 'cat' },
  ben: { ...person('Ben', 'Driver'), manager: 'ann' },
  cat: person('Cat', 'Director'),
};

function chatAndAlerts(record, { ann, ben, cat }) {
  const createdAt = Date.now() - MINUTE;
  const [conversationId, messageId, text] = ['crew', 'note', longer('Gate B is shut')];
  const message = newMessage({
    id: messageId,
    conversationId,
    senderId: ben.id,
    body: text,
    sentAt: createdAt,
  });
  const send = (collection, from, to, fields) => {
    const sent = { senderId: from.id, channel: 'sms', text, createdAt, ...fields };
    const confirmed = { status: 'delivered', awaitsConfirmation: false, confirmedAt: createdAt };
    const alert = newAlert(sent, { recipientId: to.id, ...confirmed });
    return [
      record(collection, { ...sent, recipientCount: 1 }),
      record('alerts', { id: alertIdOf(sent.id, to.id), ...alert }),
    ];
  };
  const team = newConversation({
    id: conversationId,
    type: 'team',
    name: long('Crew'),
    ownerIds: [ann.id],
    memberIds: [ann.id, ben.id, cat.id],
    lastMessage: previewOf(message),
    lastMessageAt: createdAt,
    updatedAt: createdAt,
  });
  const place = { workplaceId: MAIN_WORKPLACE, workplaceName: TOUR_COMPANY.officeName };
  return [
    record('conversations', team),
    record('conversations/crew/messages', message),
    ...send('urgentSends', ann, ben, { id: 'sent', conversationId, messageId }),
    ...send('urgentSends', cat, ann, { id: 'received', conversationId, messageId }),
    ...send('rollCalls', ann, ben, { id: 'drill', ...place }),
  ];
}

function office(company, { ann, ben, cat }) {
  const [text, day] = [longer('Details'), '2027-01-04'];
  const trip = { destination: long('Albany'), startDate: day, endDate: day, purpose: text };
  return [
    reportOf(company, { id: 'received', from: ben, periodStart: day, text }),
    reportOf(company, { from: ann, periodStart: day, text }),
    taskOf(company, { id: 'given', from: ann, to: [ben], title: longer('Count aisle 7') }),
    taskOf(company, { from: cat, to: [ann], title: longer('Sign off'), dueAt: Date.now() - DAY }),
    recordOf(company, 'taskSeries', {
      ...NEW_TASK,
      id: TOUR_SERIES,
      creatorId: ann.id,
      title: longer('Forklift'),
      audience: ['department:yard'],
      checklist: pointsOf({ [longer('Brakes')]: 'tick' }),
      repeat: { every: 'week', weekdays: [1, 3] },
      startDate: day,
      dueTime: '06:30',
      isOn: true,
    }),
    announcementOf(company, { id: 'news', from: cat, title: longer('Fire drill'), body: text }),
    recordOf(company, 'announcements/news/rolls', { id: 'all', askedIds: [ann.id, ben.id] }),
    requestOf(company, { from: ann, ...leaveOn(day) }),
    requestOf(company, { id: 'trip', from: ben, kind: 'trip', amount: 640, fields: trip }),
  ];
}

function sales(record, { ann }) {
  const own = { ownerId: ann.id, terms: [], ...firstRevision() };
  const name = long('Nadia');
  const contact = { ...own, name, company: long('Bayside'), phone: '+15185550110', note: name };
  const order = { customerId: 'nadia', customerName: name, title: longer('Shelving') };
  const customer = {
    ...BLANK_RECORDS.customers,
    ...contact,
    address: longer('Wharf'),
    contacts: [{ name, title: long('Buyer') }],
  };
  const price = { amount: LIMITS.amount - 0.01, currency: 'USD' };
  return [
    record('salesSummaries', { id: ann.id, ownerId: ann.id, stages: { qualified: 1 } }),
    record('leads', {
      ...BLANK_RECORDS.leads,
      ...contact,
      ...price,
      id: 'nadia',
      stage: 'qualified',
      nextStep: longer('Call'),
      nextDate: '2099-01-05',
    }),
    record('customers', { ...customer, id: 'nadia' }),
    record('orders', {
      ...BLANK_RECORDS.orders,
      ...own,
      ...order,
      ...price,
      id: 'first',
      number: 1001,
      date: '2026-01-05',
      lines: [{ item: longer('Shelf'), quantity: 1, price: price.amount }],
    }),
    record('salesBin', {
      id: 'customers-gone',
      ownerId: ann.id,
      collection: 'customers',
      recordId: 'gone',
      record: customer,
      deletedAt: Date.now(),
    }),
  ];
}

function shifts(company, record, { ann, ben }) {
  const [date, slot, at] = [SHIFT_DATE, slotOf(SHIFT_TYPE), Date.now()];
  const parties = {
    askerId: ben.id,
    takerId: ann.id,
    partyIds: [ben.id, ann.id],
    workplaceId: MAIN_WORKPLACE,
  };
  const shift = { date, slot, workplaceId: MAIN_WORKPLACE, endAt: at + DAY };
  const swap = {
    give: { date: addDays(date, 1), slot },
    take: { date, slot },
    warnings: [],
    startAt: at + DAY,
  };
  return [
    ...rotaOf(company, [[ann, { [date]: [slot] }]]),
    record('shiftOffers', {
      ...shift,
      id: `sought_${ann.id}`,
      coverId: 'sought',
      memberId: ann.id,
      minutes: 450,
      status: 'offered',
    }),
    record('covers', {
      ...shift,
      id: 'sought',
      absentId: ben.id,
      leadId: ann.id,
      status: 'asking',
      alertAt: at,
      history: [{ event: 'reported', memberId: ben.id, at }],
    }),
    record('handoverNotes', {
      ...EMPTY_NOTE,
      id: 'dock',
      workplaceId: MAIN_WORKPLACE,
      authorId: ben.id,
      text: longer('Dock'),
      createdAt: at,
    }),
    record('swaps', {
      id: 'asked',
      status: 'asked',
      ...parties,
      ...swap,
      history: [{ event: 'asked', memberId: ben.id, at }],
    }),
  ];
}

/** As `[ref, fields]` pairs. `people` holds the member rows of `TOUR_PEOPLE`. */
export function tourRecords(company, people) {
  const { ann } = people;
  const now = Date.now();
  const record = (collection, fields) => recordOf(company, collection, fields);
  const [punch] = judged([{ kind: 'in', at: now }], workplaceWith());
  const department = { id: 'yard', name: long('Yard'), parentId: null, order: 0, updatedAt: now };
  const notice = { kind: 'tasks', title: longer('Due soon'), body: longer('Count'), path: '/work' };
  const mail = { subject: longer('Gate permit'), fromName: long('Port'), from: 'desk@port.test' };
  // With no stored password, a sync connects to nothing.
  const mailbox = {
    memberId: ann.id,
    address: ann.email,
    imapHost: 'imap.acme.test',
    secretRef: 'none',
  };

  return [
    ...chatAndAlerts(record, people),
    ...office(company, people),
    ...sales(record, people),
    ...shifts(company, record, people),
    ...routeOf(company, ann, windingTrack(now - DAY, 12, MINUTE), 'round'),
    record('attendance', { ...punch, memberId: ann.id }),
    record('departments', department),
    record('auditLog', { summary: longer('Added Ben'), actorName: ann.name, at: now }),
    record(`members/${ann.id}/notices`, { ...notice, readAt: null, createdAt: now }),
    record('mailAccounts', { id: ann.id, ...mailbox, syncState: 'ok', lastSyncAt: now }),
    record(`mailAccounts/${ann.id}/mailItems`, { ...mail, flagged: true, receivedAt: now }),
  ];
}
