import { expect, test } from '@playwright/test';
import { callerFor, callerWithToken } from '../../dev/drive/backend.js';
import { fetchAudienceIds } from '../../functions/directory/audiences.js';
import { storedMembers } from '../support/organisation.js';
import { loadFixture, migrate } from './support/fixture.js';

test('a released company’s people are in audiences, and its sign-ins can be ended', async () => {
  const fixture = await loadFixture();
  const { company, eve } = fixture;
  await migrate(fixture);

  const members = await storedMembers(company);
  expect(members).toMatchObject(members.map(() => ({ duties: [], startDate: '', language: null })));
  expect(await fetchAudienceIds(company.ref, ['everyone'])).toEqual(members.map(({ id }) => id));

  const unnumbered = await callerFor(eve);
  const numbered = await callerWithToken((await unnumbered('auth.noteDevice')).token);
  await numbered('auth.signOutOtherDevices');
  await numbered('auth.checkDevice');
  await expect(unnumbered('auth.noteDevice')).rejects.toThrow('signed out');
});
