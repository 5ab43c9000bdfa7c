import { command, SetupProblem } from './command.js';
import { openProject } from './openProject.js';

const USAGE =
  'Usage: npm run allowance -- <project-id> <company id, or a member’s sign-in email> <calls and SMS a month, or "default">';

const [projectId, which, amount] = process.argv.slice(2);

await command(async () => {
  if (!/^(\d{1,9}|default)$/.test(amount)) throw new SetupProblem(USAGE);
  await openProject(projectId);
  const { allowanceRef } = await import('../functions/alerts/allowance.js');
  const { accountRef, contactRef } = await import('../functions/directory/accounts.js');
  const { companyRef, fetchRow } = await import('../functions/platform/database.js');

  const contact = await fetchRow(contactRef(which.toLowerCase()));
  const companyId = contact ? (await fetchRow(accountRef(contact.uid))).companyId : which;
  const company = companyId && (await fetchRow(companyRef(companyId)));
  if (!company) throw new SetupProblem(`No company was found for ${which}.`);

  const monthly = amount === 'default' ? null : Number(amount);
  await allowanceRef(companyRef(companyId)).set({ monthly });
  console.log(
    `${company.name} now has ${monthly ?? 'the default number of'} calls and SMS a month.`,
  );
});
