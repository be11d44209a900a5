import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startEmulators } from '../scripts/lib/emulators';
import { assertPortsAvailable } from '../scripts/lib/prerequisites';
import { OUTPUT_DIRECTORY, runScript, spawnCommand } from '../scripts/lib/processes';
import { HOSTING_ORIGIN, PREVIEW_ORIGIN, PREVIEW_PORT } from './emulatorConfig';
import { adminAuth } from './seed/adminClients';
import { buildDemoLibrary } from './seed/demoLibrary';
import { seedBand } from './seed/seedDocuments';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

runScript(async (addCleanup) => {
  const { lan: isLanEnabled } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  await assertPortsAvailable({ preview: PREVIEW_PORT });

  console.log('Starting the Firebase emulators…');
  const dataDirectory = path.join(OUTPUT_DIRECTORY, 'emulator-data');
  await startEmulators({ addCleanup, dataDirectory, isLanEnabled });
  await seedDemoBandOnce();
  printAddresses(isLanEnabled);

  const expoProcess = spawnCommand(
    'expo',
    ['start', 'dev', '--go', '--port', String(PREVIEW_PORT)],
    {
      env: process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' },
    },
  );
  const expoExit = once(expoProcess, 'exit');
  addCleanup(() => {
    expoProcess.kill();
    return expoExit;
  });
  [process.exitCode] = await expoExit;
});

async function seedDemoBandOnce() {
  const { users } = await adminAuth.listUsers(1);
  if (users.length === 0) {
    await seedBand({ members: TEST_LOGINS, ...buildDemoLibrary() });
  }
}

function printAddresses(isLanEnabled) {
  const phoneHint = isLanEnabled
    ? 'scan the QR code below with Expo Go'
    : 'restart with "npm run dev -- --lan"';
  console.log(`
  Browser preview   ${PREVIEW_ORIGIN} (the first load takes about a minute)
  A second device   ${PREVIEW_ORIGIN}/?device=2
  Phone             ${phoneHint}
  Guest pages       ${HOSTING_ORIGIN}/g/… (the link is in a live show's Guests panel)

  Test logins, with the password ${TEST_PASSWORD}:
${TEST_LOGINS.map(({ email }) => `    ${email}`).join('\n')}

  Ctrl-C saves the data and stops everything.
`);
}
