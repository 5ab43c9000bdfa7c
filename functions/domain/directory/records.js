export const newCompany = (fields) => ({
  officeName: 'Head office',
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

/**
 * `userId` stays null until the person has signed in and taken the record as theirs.
 * `trustedContacts` are those that it had when it was made or taken. No admin's edit changes them.
 */
export const newMember = (fields = {}) => ({
  userId: null,
  title: '',
  phone: '',
  email: '',
  departmentId: null,
  managerId: null,
  role: 'employee',
  avatarUrl: null,
  workplaceId: null,
  pastStays: [],
  joinedAt: Date.now(),
  active: true,
  trustedContacts: contactsOf(fields),
  ...fields,
});

/** Whether a change would offer a record that nobody has taken to another address or number. */
export const invitesAnotherContact = (member, { email, phone }) =>
  !member.userId && Boolean((email && email !== member.email) || (phone && phone !== member.phone));

/** What a reissued record keeps, besides the fields that an admin edits. */
export const keptOnReissue = ({ workplaceId, pastStays, joinedAt }) => ({
  workplaceId,
  pastStays,
  joinedAt,
});

/** An admin who has never signed in may never do so, and cannot be the one who is left. */
export const canRunCompany = (member) =>
  member.active && member.role === 'admin' && Boolean(member.userId);
