import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { LOOPBACK_HOST, PREVIEW_PORT } from '../../dev/emulatorConfig';
import { assertPortsAvailable } from './prerequisites';
import { ROOT_DIRECTORY, runCommand } from './processes';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, '.output/preview');

/** Makes a production build of the browser preview and serves it on `PREVIEW_PORT`. */
export async function startPreviewServer() {
  await assertPortsAvailable({ preview: PREVIEW_PORT });
  await runCommand('expo', ['export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY], {
    cwd: DEV_DIRECTORY,
  });
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .listen(PREVIEW_PORT, LOOPBACK_HOST);
  await once(server, 'listening');
}
