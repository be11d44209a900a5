import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { LOOPBACK_HOST, PREVIEW_PORT } from '../../dev/emulatorConfig';
import { assertPortsAvailable } from './prerequisites';
import { OUTPUT_DIRECTORY, runCommand } from './processes';

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

/** Makes a production build of the browser preview and serves it on `PREVIEW_PORT`. */
export async function startPreviewServer() {
  await assertPortsAvailable({ preview: PREVIEW_PORT });
  await runCommand('expo', [
    'export',
    'dev',
    '--platform',
    'web',
    '--output-dir',
    EXPORT_DIRECTORY,
  ]);
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .listen(PREVIEW_PORT, LOOPBACK_HOST);
  await once(server, 'listening');
}
