import { copyFileSync } from 'node:fs';
import { command, run, SetupProblem } from './command.js';
import { deployFunctions } from './deployFunctions.js';
import { appSettingsFile, findSettingProblems } from './deploySettings.js';
import { exportWeb } from './expo.js';
import { firebaseCli } from './firebaseCli.js';
import { openProject } from './openProject.js';
import { fromRoot } from './paths.js';

const [projectId] = process.argv.slice(2);

function deploy(...args) {
  const [program, ...firstArgs] = firebaseCli();
  return run(program, [...firstArgs, 'deploy', ...args, '--project', projectId]);
}

await command(async () => {
  if (!projectId)
    throw new SetupProblem('Name the Firebase project: npm run deploy -- <project-id>');
  const problems = findSettingProblems(projectId);
  if (problems.length > 0)
    throw new SetupProblem(
      ['Nothing was deployed. See docs/operations.md.', ...problems].join('\n- '),
    );

  await openProject(projectId);

  // The rules go first, so that no older app stores an old shape behind the migrations.
  await deploy('--only', 'firestore');
  await deployFunctions(Object.keys(await import('../functions/index.js')), deploy);
  await run(process.execPath, ['scripts/migrate.js', projectId]);
  await exportWeb(fromRoot('dist', 'web'));
  copyFileSync(fromRoot(appSettingsFile(projectId)), fromRoot('dist', 'web', 'settings.json'));
  console.log('Rules, indexes and functions are deployed. Put dist/web on your static host.');
});
