import { startEmulators } from './lib/emulators';
import { getChromiumPath } from './lib/prerequisites';
import { startPreviewServer } from './lib/previewServer';
import { runCommand, runScript } from './lib/processes';

function runJestProject(projectName, workerCount = 1) {
  return runCommand('jest', ['--selectProjects', projectName, `--maxWorkers=${workerCount}`]);
}

runScript(async (addCleanup) => {
  console.log(`Browser tests use ${getChromiumPath()}.`);
  const [stopEmulators] = await Promise.all([
    startEmulators({ addCleanup }),
    runCommand('npm', ['run', 'lint']),
  ]);
  await Promise.all([startPreviewServer(), runJestProject('unit'), runJestProject('backend')]);
  // One process per platform, so that no two workers transform the same modules.
  await Promise.all([runJestProject('ios'), runJestProject('android')]);

  // The Firestore emulator notifies every client that it has ever had, so it slows down with use.
  await stopEmulators();
  await startEmulators({ addCleanup });
  await runCommand('playwright', ['test', '--project=e2e']);
  await runJestProject('sync', 3);
});
