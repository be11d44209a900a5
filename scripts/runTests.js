import { startEmulators } from './lib/emulators';
import { getChromiumPath } from './lib/prerequisites';
import { startPreviewServer } from './lib/previewServer';
import { runCommand, runScript } from './lib/processes';

runScript(async (addCleanup) => {
  console.log(`Browser tests use ${getChromiumPath()}.`);
  await Promise.all([startEmulators({ addCleanup }), runCommand('npm', ['run', 'lint'])]);
  await runCommand('jest', ['--maxWorkers', '100%']);
  await startPreviewServer();
  await runCommand('playwright', ['test', '--project', 'e2e']);
});
