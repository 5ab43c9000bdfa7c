import { readFileSync } from 'node:fs';
import { addCompany } from '../../dev/data/company.js';
import { button, field, row, tab } from '../../dev/drive/app.js';
import { history } from '../../dev/drive/chat.js';
import { expect, test } from '../support/browser.js';
import { checkScreen } from '../support/screens.js';

const shownCode = (page) => page.getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/);

test('acceptance 11: a colleague joins a team with its code, and is among its members', async ({
  signedIn,
}) => {
  const { ann, ben } = (await addCompany({ ann: {}, ben: {}, cat: {} })).people;
  const [annPage, benPage] = await Promise.all([
    signedIn(ann, { path: '/new-chat', permissions: ['clipboard-read', 'clipboard-write'] }),
    signedIn(ben, { path: '/join-team' }),
  ]);
  await row(annPage, 'New team').click();
  await field(annPage, 'Team name').fill('Night shift');
  await button(annPage, 'Create team').click();
  const code = await shownCode(annPage).textContent();
  await checkScreen(annPage, 'team-invite');

  await button(annPage, 'Copy link').click();
  await expect(button(annPage, 'Copied')).toBeVisible();
  expect(await annPage.evaluate(() => navigator.clipboard.readText())).toContain(
    `/join-team?code=${code.replace(' ', '')}`,
  );
  const [card] = await Promise.all([
    annPage.waitForEvent('download'),
    button(annPage, 'Share').click(),
  ]);
  expect(readFileSync(await card.path()).toString('ascii', 1, 4)).toBe('PNG');
  await button(annPage, 'Close').click();

  await field(benPage, 'Invite code').fill(code.toLowerCase());
  await button(benPage, 'Join team').click();
  for (const page of [annPage, benPage]) {
    await expect(history(page)).toContainText('Ben Tester joined with the invite code');
  }
  await annPage.goto(`${annPage.url()}/info`);
  await expect(button(annPage, 'Ben Tester')).toBeVisible();

  await button(annPage, 'Add people').click();
  await annPage.getByRole('checkbox', { name: 'Cat Tester' }).click();
  await button(annPage, 'Add 1 person').click();
  await expect(annPage.getByRole('dialog')).toBeHidden();
  await expect(annPage.getByText('3 members')).toBeVisible();
  await checkScreen(annPage, 'team-info');

  await button(benPage, 'Back').click();
  await tab(benPage, 'Me$').click();
  await row(benPage, 'Team invites').click();
  await row(benPage, 'Night shift').click();
  await expect(shownCode(benPage)).toHaveText(code);
  await button(annPage, 'Invite code').click();
  await button(annPage, 'Replace the code').click();
  await button(annPage, 'Replace').click();
  await expect(shownCode(benPage)).not.toHaveText(code);
  await expect(button(benPage, 'Replace the code')).toBeHidden();
});
