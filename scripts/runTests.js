import { clearFirestore, startEmulators } from './lib/emulators';
import { getChromiumPath } from './lib/prerequisites';
import { startPreviewServer } from './lib/previewServer';
import { runCommand, runScript } from './lib/processes';

function runJestProject(projectName, workerCount) {
  return runCommand('jest', ['--selectProjects', projectName, `--maxWorkers=${workerCount}`]);
}

async function runStaticChecks() {
  await runCommand('npm', ['run', 'lint']);
  await runJestProject('unit', 1);
}

runScript(async (addCleanup) => {
  console.log(`Browser tests use ${getChromiumPath()}.`);
  await Promise.all([startEmulators({ addCleanup }), startPreviewServer(), runStaticChecks()]);
  // One process per platform, so that no two workers transform the same modules.
  await Promise.all([runJestProject('ios', 1), runJestProject('android', 1)]);
  await clearFirestore();
  await runCommand('playwright', ['test', '--project=e2e']);
  await clearFirestore();
  await runJestProject('backend', 3);
});
