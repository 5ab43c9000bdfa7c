import { FIGURES } from '@muster/domain/attendance/days';
import { newMember } from '@muster/domain/directory/records';
import { FIGURES as SALES_FIGURES } from '@muster/domain/sales/figures';
import { findFocusedRoute } from '@react-navigation/native';
import { linking } from '../../src/navigation/linking';
import { ROUTES } from '../../src/navigation/routes';
import { TABS } from '../../src/navigation/tabs';
import { TOUR_COMPANY, TOUR_PEOPLE, tourRecords } from '../support/tour/records';
import { tourStops } from '../support/tour/stops';
import { addAcme, COMPANY, findTextsWith, launch } from './support/app';
import { backend } from './support/backend';

// The attendance builders would load the Admin SDK with it.
jest.mock('../../functions/attendance/timecards.js', () => ({}));

const STOPS = tourStops('ben');

const ANSWERS = {
  'admin.listRegions': { country: [{ value: 'US', label: 'United States' }] },
  'admin.previewHandover': { counts: { tasks: 1, customers: 0, orders: 0 }, defaultHeirId: 'ann' },
  'alerts.checkRecipients': [],
  'alerts.fetchAllowance': { month: '2027-01', monthly: 5 },
  'announcements.markRead': {},
  'attendance.timesheet': [
    { id: 'ben', ...Object.fromEntries(Object.keys(FIGURES).map((key) => [key, 0])) },
  ],
  'mail.sync': {},
  'payroll.timesheet': { lines: [{ id: 'ben', regular: 0, overtime: 0, days: {} }], late: [] },
  'reports.draft': { text: '' },
  'reports.markRead': {},
  'reports.listMissing': { memberIds: ['ben'] },
  'sales.figures': [
    {
      id: 'ann',
      ...Object.fromEntries(
        Object.keys(SALES_FIGURES).map((key) => [key, { count: 1, cents: {} }]),
      ),
    },
  ],
  'tasks.listWeek': [],
};

// As much of an Admin SDK reference as the builders use.
const refTo = (path, id) => ({
  path,
  id,
  collection: (name) => ({ doc: (child) => refTo(`${path}/${name}/${child}`, child) }),
});

function addTourCompany() {
  backend.claims = addAcme({ company: TOUR_COMPANY });
  const people = {};
  for (const [id, { manager = null, ...fields }] of Object.entries(TOUR_PEOPLE)) {
    people[id] = newMember({ id, userId: id, managerId: manager, joinedAt: 0, ...fields });
    backend.put(`${COMPANY}/members/${id}`, people[id]);
  }
  for (const [{ path }, fields] of tourRecords({ ref: refTo(COMPANY) }, people))
    backend.put(path, fields);
  for (const [name, answer] of Object.entries(ANSWERS)) backend.functions[name] = () => answer;
}

test('the tour stops at every route and tab', () => {
  const visited = STOPS.map(
    ({ path }) => findFocusedRoute(linking.getStateFromPath(path, linking.config)).name,
  );
  expect(new Set(visited)).toEqual(new Set([...ROUTES, ...TABS].map(({ name }) => name)));
});

test.each(STOPS)('/$path shows "$full"', async ({ path, full }) => {
  addTourCompany();
  launch(path);
  expect(await findTextsWith(full)).not.toHaveLength(0);
});
