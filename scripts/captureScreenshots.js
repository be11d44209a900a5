import { startEmulators } from './lib/emulators';
import { startPreviewServer } from './lib/previewServer';
import { runCommand, runScript } from './lib/processes';

runScript(async (addCleanup) => {
  await Promise.all([startEmulators({ addCleanup }), startPreviewServer()]);
  await runCommand('playwright', ['test', '--project=screenshots', ...process.argv.slice(2)]);
});
