import { chainsOf } from '@muster/domain/directory/chain';
import { say } from '@muster/domain/words';
import { expect } from '@playwright/test';
import { addCompany, uniqueSuffix } from '../../dev/data/company.js';
import { button } from '../../dev/drive/app.js';
import { callerFor } from '../../dev/drive/backend.js';
import { activeMembersOf } from '../../functions/directory/members.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';

export const newEmail = () => `new-${uniqueSuffix()}@acme.test`;

/** A company whose admin is Ann. `asAnn` calls as her. */
export async function addAnnsCompany(people = {}, fields = {}) {
  const company = await addCompany({ ann: { role: 'admin' }, ...people }, fields);
  return { company, ...company.people, asAnn: await callerFor(company.people.ann) };
}

export const storedMembers = (company) => fetchRows(activeMembersOf(company.ref));

export const storedMember = (company, { id }) =>
  fetchRow(company.ref.collection('members').doc(id));

export const storedCode = async (company, target) =>
  (await fetchRow(company.ref.collection('invites').doc(target))).code;

export const auditLines = async (company) =>
  (await fetchRows(company.ref.collection('auditLog').orderBy('at'))).map(({ summary }) =>
    say(summary),
  );

/** The lists that the rules trust must say what the members' own documents say. */
export async function expectChainsInStep(company) {
  const stored = (await fetchRows(company.ref.collection('chains')))
    .filter(({ memberIds }) => memberIds.length > 0)
    .map(({ id, memberIds }) => [id, memberIds.sort()]);
  expect(new Map(stored)).toEqual(chainsOf(await storedMembers(company)));
}

/** Gives an import screen a file of these lines, or of these bytes. */
export async function chooseFile(page, name, content) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose file').click(),
  ]);
  const buffer = Buffer.isBuffer(content) ? content : Buffer.from(content.join('\n'));
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer });
}
