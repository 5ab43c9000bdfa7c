export const newCompany = (fields) => ({
  officeLat: null,
  officeLng: null,
  radiusM: 300,
  workStart: '09:00',
  workEnd: '17:30',
  workdays: [1, 2, 3, 4, 5],
  holidays: [],
  ...fields,
});

/** `userId` stays null until the person has signed in and taken the record as theirs. */
export const newMember = (fields) => ({
  userId: null,
  title: '',
  phone: '',
  email: '',
  departmentId: null,
  managerId: null,
  role: 'employee',
  avatarUrl: null,
  active: true,
  ...fields,
});
