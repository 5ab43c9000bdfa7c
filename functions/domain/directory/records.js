import { t } from '../words.js';

export const newCompany = (fields) => ({
  officeName: t('Head office'),
  officeLat: null,
  officeLng: null,
  radiusM: 300,
  workStart: '09:00',
  workEnd: '17:30',
  workdays: [1, 2, 3, 4, 5],
  holidays: [],
  expectsReports: true,
  workplaces: {},
  pastWorkplaces: {},
  ...fields,
});

export const contactsOf = ({ email, phone }) => [email, phone].filter(Boolean);

/** A staff number without what a spreadsheet adds to a number: `1,001.00` is `1001`. */
export const plainStaffNumber = (text) =>
  text
    .normalize('NFKC')
    .replace(/^(\d+|\d{1,3}(?:[ ,.'’]\d{3})+)(?:[.,]00?)?$/, (all, whole) =>
      whole.replace(/\D/g, ''),
    );

/** A spreadsheet also drops leading zeros. */
export const staffNumberKey = (text) =>
  plainStaffNumber(text)
    .toLowerCase()
    .replace(/^0+(?=.)/, '');

/**
 * `userId` stays null until the person has signed in and taken the record as theirs.
 * `trustedContacts` are those of its contacts that it had when it was made or taken. For
 * `laterContacts`, see contactChanges.js. `rotaWorkplaceIds` is empty unless `duties` has 'rota'.
 */
export const newMember = (fields = {}) => ({
  userId: null,
  title: '',
  staffNumber: '',
  phone: '',
  email: '',
  departmentId: null,
  managerId: null,
  role: 'employee',
  duties: [],
  rotaWorkplaceIds: [],
  avatarUrl: null,
  workplaceId: null,
  pastStays: [],
  startDate: '',
  language: null,
  joinedAt: Date.now(),
  active: true,
  trustedContacts: contactsOf(fields),
  laterContacts: [],
  ...fields,
});

/** An admin who has never signed in may never do so, and cannot be the one who is left. */
export const canRunCompany = (member) =>
  member.active && member.role === 'admin' && Boolean(member.userId);

/** A new company's admins see its checklist, until they finish or hide it. */
export const isSettingUpFor = (member, company) =>
  member.role === 'admin' && company.isSettingUp === true;

/** Whether the company ends when this member leaves it. */
export const closesWithout = (member, members) =>
  canRunCompany(member) && members.every(({ id, userId }) => id === member.id || !userId);

/** Two people have one direct chat, and its id says who they are. No other id has an underscore. */
export const directConversationId = (memberId, otherId) => [memberId, otherId].sort().join('_');
