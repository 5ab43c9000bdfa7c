import { readdirSync } from 'node:fs';
import { companyRef } from '../../functions/platform/database.js';
import { addCompany } from '../data/company.js';
import { DEMO_DEPARTMENTS, DEMO_PEOPLE } from './people.js';

const DEMO_COMPANY_ID = 'harbor-supply';

export const hasDemoCompany = async () => (await companyRef(DEMO_COMPANY_ID).get()).exists;

/** Each file in areas/ adds its own data, in the order of their names. */
export async function seedDemoCompany() {
  const company = await addCompany(DEMO_PEOPLE, {
    id: DEMO_COMPANY_ID,
    name: 'Harbor Supply',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    departments: DEMO_DEPARTMENTS,
  });
  const folder = new URL('areas/', import.meta.url);
  for (const name of readdirSync(folder).sort()) {
    const { default: seed } = await import(new URL(name, folder));
    await seed(company);
  }
}
