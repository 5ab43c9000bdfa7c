import { companyRef } from '../../functions/platform/database.js';
import { addCompany } from '../data/company.js';
import { seedChats } from './chat.js';
import { DEMO_DEPARTMENTS, DEMO_PEOPLE } from './people.js';

const DEMO_COMPANY_ID = 'harbor-supply';

export const hasDemoCompany = async () => (await companyRef(DEMO_COMPANY_ID).get()).exists;

export async function seedDemoCompany() {
  const company = await addCompany(DEMO_PEOPLE, {
    id: DEMO_COMPANY_ID,
    name: 'Harbor Supply',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    departments: DEMO_DEPARTMENTS,
  });
  await seedChats(company);
}
