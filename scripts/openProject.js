import { SetupProblem } from './command.js';

/** Points server code at a project's database. It reads its environment on import, so import it after. */
export async function openProject(projectId) {
  process.env.GCLOUD_PROJECT = projectId;
  const { database } = await import('../functions/platform/database.js');
  await database()
    .listCollections()
    .catch((error) => {
      throw new SetupProblem(
        `The database cannot be reached from here. Run: gcloud auth application-default login\n${error.message}`,
      );
    });
}
