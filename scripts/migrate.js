import { command, SetupProblem } from './command.js';
import { openProject } from './openProject.js';

const [projectId] = process.argv.slice(2);

await command(async () => {
  if (!projectId)
    throw new SetupProblem('Name the Firebase project: npm run migrate -- <project-id>');

  await openProject(projectId);
  const { runMigrations } = await import('../functions/platform/migrate.js');
  const { MIGRATIONS } = await import('../functions/migrations.js');
  await runMigrations(MIGRATIONS, {
    onPage: (name, count) => console.log(`Migration ${name}: ${count} documents looked at.`),
  });
});
