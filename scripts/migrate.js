import { command, SetupProblem } from './command.js';

const [projectId, flag] = process.argv.slice(2);

await command(async () => {
  if (!projectId)
    throw new SetupProblem('Name the Firebase project: npm run migrate -- <project-id>');

  // Server code reads its environment on import, so it is loaded only now.
  process.env.GCLOUD_PROJECT = projectId;
  const { database } = await import('../functions/platform/database.js');
  await database()
    .listCollections()
    .catch((error) => {
      throw new SetupProblem(
        `The database cannot be migrated from here. Run: gcloud auth application-default login\n${error.message}`,
      );
    });
  if (flag === '--check') return;

  const { runMigrations } = await import('../functions/platform/migrate.js');
  const { MIGRATIONS } = await import('../functions/migrations.js');
  await runMigrations(MIGRATIONS, {
    onPage: (name, count) => console.log(`Migration ${name}: ${count} documents looked at.`),
  });
});
