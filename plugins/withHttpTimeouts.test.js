import { execFileSync } from 'node:child_process';
import path from 'node:path';
import withHttpTimeouts from './withHttpTimeouts';

const TEMPLATE_PATH = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');
const SOURCE_PATH = 'package/android/app/src/main/java/com/helloworld/MainApplication.kt';

/** Returns the MainApplication.kt that `expo prebuild` starts from. */
function readTemplateSource() {
  return execFileSync('tar', ['-xzOf', TEMPLATE_PATH, SOURCE_PATH], { encoding: 'utf8' });
}

// Introspection skips the mods of source files, so these tests call the mod directly.
async function applyPlugin(contents) {
  const { mainApplication } = withHttpTimeouts({}).mods.android;
  const config = await mainApplication({
    modRequest: {},
    modResults: { contents, path: 'MainApplication.kt' },
  });
  return config.modResults.contents;
}

test('the client factory is set before React Native loads', async () => {
  expect(await applyPlugin(readTemplateSource())).toMatch(
    /super\.onCreate\(\)\n.*setOkHttpClientFactory \{.*\}\n.*loadReactNative\(this\)/s,
  );
});

test('a second prebuild adds no second factory', async () => {
  const source = await applyPlugin(await applyPlugin(readTemplateSource()));
  expect(source.match(/setOkHttpClientFactory/g)).toHaveLength(1);
});

test('a source file without onCreate fails the prebuild', async () => {
  await expect(applyPlugin('class MainApplication')).rejects.toThrow(
    'MainApplication.kt does not contain "super.onCreate()"',
  );
});
