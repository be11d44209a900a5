// Exports the production iOS and Android bundles and checks which sources they contain.
import fs from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY, runCommand, runScript } from './lib/processes';

const PLATFORMS = ['ios', 'android'];
const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'bundles');
const TOOLING_SOURCE_PATTERN =
  /^\/?(dev|tests|bench|scripts)\/|node_modules\/(tutti-dev|react-native-web|react-dom|chordsheetjs)\//;

function readBundleSources(platform) {
  const bundleDirectory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = fs.readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  return JSON.parse(fs.readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8')).sources;
}

runScript(async () => {
  // Hermes ships no bytecode compiler for Linux on Arm.
  await runCommand('expo', [
    'export',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    EXPORT_DIRECTORY,
  ]);

  for (const platform of PLATFORMS) {
    const sources = readBundleSources(platform);
    if (!sources.includes('/App.js')) {
      throw new Error(`The ${platform} source map does not list /App.js.`);
    }
    const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
    if (toolingSources.length > 0) {
      throw new Error(`The ${platform} bundle contains tooling: ${toolingSources.join(', ')}.`);
    }
    console.log(`The ${platform} bundle has ${sources.length} modules and none from dev/.`);
  }
});
