import { expect } from '@playwright/test';
import { addCompany } from '../../dev/data/company.js';
import { noticesOf } from './notices.js';

/** A Monday that is always ahead. */
export const MONDAY = '2099-01-05';

/** Ada, an admin, manages Max and Pat. Max manages Eve and Joe. */
export async function addOffice(others, fields) {
  const company = await addCompany(
    {
      ada: { role: 'admin' },
      max: { role: 'manager', manager: 'ada' },
      pat: { role: 'manager', manager: 'ada' },
      eve: { manager: 'max' },
      joe: { manager: 'max' },
      ...others,
    },
    fields,
  );
  return { company, ...company.people };
}

/** Waits for the titles of a member's notices to meet a matcher. */
export const expectNotices = (company, member) =>
  expect.poll(async () => (await noticesOf(company, member)).map(({ title }) => title));
