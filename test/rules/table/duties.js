const OPENED_BY = {
  leave: 'people',
  shorterLeave: 'people',
  expense: 'finance',
  trip: 'finance',
  shorterTrip: 'finance',
  correction: null,
};

const HOLDERS = { people: 'colleague', finance: 'manager' };

export default Object.entries(OPENED_BY).map(([kind, duty]) => ({
  name: `everyone’s requests of the kind ${kind}`,
  path: 'requests/one',
  people: { colleague: { duties: ['people'] }, manager: { duties: ['finance'] } },
  fields: { kind, memberId: 'owner', approverId: 'admin' },
  change: { status: 'approved' },
  where: [['kind', 'in', [kind]]],
  get: ['owner', 'admin', HOLDERS[duty]],
  list: ['admin', HOLDERS[duty]],
}));
