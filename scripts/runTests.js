import { startEmulators } from './lib/emulators';
import { getChromiumPath } from './lib/prerequisites';
import { startPreviewServer } from './lib/previewServer';
import { runCommand, runScript } from './lib/processes';

function runJestProject(projectName, workerCount = 1) {
  return runCommand('jest', ['--selectProjects', projectName, `--maxWorkers=${workerCount}`]);
}

runScript(async (addCleanup) => {
  console.log(`Browser tests use ${getChromiumPath()}.`);
  let [stopEmulators] = await Promise.all([
    startEmulators({ addCleanup }),
    runCommand('npm', ['run', 'lint']),
  ]);

  /** The Firestore emulator slows down with each document and abandoned listener. */
  async function restartEmulators() {
    await stopEmulators();
    stopEmulators = await startEmulators({ addCleanup });
  }

  await Promise.all([startPreviewServer(), runJestProject('unit'), runJestProject('backend')]);
  await restartEmulators();
  // One process per platform, so that no two workers transform the same modules.
  await Promise.all([runJestProject('ios'), runJestProject('android')]);
  await restartEmulators();
  await runCommand('playwright', ['test', '--project=e2e']);
  await runJestProject('sync', 3);
});
