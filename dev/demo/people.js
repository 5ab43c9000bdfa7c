import { fold } from '@muster/domain/text';
import { inDays, timeOn } from './calendar.js';

// Harbor Supply and its staff are invented. The domain and the numbers are reserved for fiction.

export const DEMO_DEPARTMENTS = [
  { id: 'leadership', name: 'Leadership' },
  { id: 'operations', name: 'Operations' },
  { id: 'warehouse', name: 'Warehouse', parentId: 'operations' },
  { id: 'transport', name: 'Transport', parentId: 'operations' },
  { id: 'sales', name: 'Sales' },
  { id: 'finance', name: 'Finance' },
];

// Name, title, department, manager, and role if not employee.
const STAFF = [
  ['Dana Reyes', 'Operations manager', 'operations', 'grace', 'admin'],
  ['Grace Okafor', 'Managing director', 'leadership', null, 'admin'],
  ['Henrik Lund', 'Commercial director', 'leadership', 'grace', 'manager'],
  ['Amara Diallo', 'Head of people', 'leadership', 'grace', 'admin'],
  ['Tom Becker', 'Shift lead', 'warehouse', 'dana', 'manager'],
  ['Priya Nair', 'Stock controller', 'warehouse', 'dana'],
  ['Jonas Weber', 'Forklift driver', 'warehouse', 'tom'],
  ['Ana Costa', 'Night picker', 'warehouse', 'tom'],
  ['Sam Reid', 'Packer', 'warehouse', 'tom'],
  ['Leo Marsh', 'Packer', 'warehouse', 'tom'],
  ['Ivy Chen', 'Goods-in clerk', 'warehouse', 'tom'],
  ['Kofi Mensah', 'Forklift driver', 'warehouse', 'tom'],
  ['Zoë Laurent', 'Quality checker', 'warehouse', 'tom'],
  ['Mateo Ruiz', 'Night picker', 'warehouse', 'tom'],
  ['Hana Sato', 'Returns clerk', 'warehouse', 'tom'],
  ['Viktor Novak', 'Transport planner', 'transport', 'dana', 'manager'],
  ['Carla Mendes', 'Dispatcher', 'transport', 'viktor'],
  ['Ben Walsh', 'Driver', 'transport', 'viktor'],
  ['Yusuf Demir', 'Driver', 'transport', 'viktor'],
  ['Nora Eriksen', 'Driver', 'transport', 'viktor'],
  ['Eli Stone', 'Driver', 'transport', 'viktor'],
  ['Rosa Marino', 'Driver', 'transport', 'viktor'],
  ['Paweł Zieliński', 'Fleet mechanic', 'transport', 'viktor'],
  ['Omar Haddad', 'Field sales lead', 'sales', 'henrik', 'manager'],
  ['François Girard', 'Account manager', 'sales', 'omar'],
  ['Lucy Hart', 'Account manager', 'sales', 'omar'],
  ['Ravi Shah', 'Sales representative', 'sales', 'omar'],
  ['Tessa Boone', 'Sales representative', 'sales', 'omar'],
  ['Diego Álvarez', 'Sales representative', 'sales', 'omar'],
  ['Maya Cohen', 'Inside sales lead', 'sales', 'henrik', 'manager'],
  ['Felix Brandt', 'Inside sales', 'sales', 'maya'],
  ['Aisha Khan', 'Inside sales', 'sales', 'maya'],
  ['Owen Price', 'Customer care', 'sales', 'maya'],
  ['Bianca Rossi', 'Customer care', 'sales', 'maya'],
  ['Jun Park', 'Sales analyst', 'sales', 'henrik'],
  ['Mei Lin', 'Finance manager', 'finance', 'grace', 'manager'],
  ['Arthur Boyd', 'Accountant', 'finance', 'mei'],
  ['Sofia Petrova', 'Payroll officer', 'finance', 'mei'],
  ['Niall O’Brien', 'Credit controller', 'finance', 'mei'],
  ['Imani Wright', 'Purchasing clerk', 'finance', 'mei'],
];

const DUTIES = { mei: ['finance'], priya: ['people'] };

const WITHOUT_PHONE = 'leo';

const joinedAt = timeOn(inDays(-35), '12:00');

/** The test logins, by first name. */
export const DEMO_PEOPLE = Object.fromEntries(
  STAFF.map(([name, title, departmentId, manager, role = 'employee'], index) => {
    const [key] = fold(name).split(' ');
    const phone = key === WITHOUT_PHONE ? '' : `+1201555${String(100 + index).padStart(4, '0')}`;
    const email = `${key}@harbor.example`;
    const staffNumber = String(1001 + index);
    return [
      key,
      {
        id: `harbor-${key}`,
        name,
        title,
        staffNumber,
        departmentId,
        manager,
        role,
        duties: DUTIES[key] ?? [],
        email,
        phone,
        joinedAt,
      },
    ];
  }),
);
