import express from 'express';
import {
  deviceSchema,
  guestTipSchema,
  songRequestSchema,
  tipFailureSchema,
  voteSchema,
} from '../shared/guestSchema.js';
import { GuestError, parseGuestInput, sendErrorResponse } from './guestError.js';
import { createTip, getDeviceTip, reportTipFailure } from './guestTips.js';
import { findGuestWindow } from './guestWindow.js';
import { hashClientId } from './quotas.js';
import { renderPage } from './renderPage.js';
import { getSharedState } from './sharedState.js';
import { createSongRequest, getDeviceRequests } from './songRequests.js';
import { castVote, getDeviceVote } from './votes.js';

const MAX_BODY_BYTES = 2048;
const SHARED_CACHE_CONTROL = 'public, max-age=0, s-maxage=3';

const DEFAULT_HEADERS = {
  'Cache-Control': 'private, no-store',
  'Content-Security-Policy': [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "img-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
    "require-trusted-types-for 'script'",
  ].join('; '),
  // The page's URL holds guestToken.
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

const WRITE_ROUTES = [
  { path: 'requests', schema: songRequestSchema, handleWrite: createSongRequest },
  { path: 'votes', schema: voteSchema, handleWrite: castVote },
  { path: 'tips', schema: guestTipSchema, handleWrite: createTip },
  { path: 'tip-failures', schema: tipFailureSchema, handleWrite: reportTipFailure },
];

function setDefaultHeaders(request, response, next) {
  response.set(DEFAULT_HEADERS);
  next();
}

/** Cloud Functions parses the body before the app runs, and keeps its bytes in rawBody. */
function limitBodySize(request, response, next) {
  if (request.rawBody?.length > MAX_BODY_BYTES) {
    throw new GuestError('bodyTooLarge', { maxBytes: MAX_BODY_BYTES });
  }
  next();
}

/** Returns the open guest window of `request` with the caller's `deviceHash`. */
async function identifyGuest(request) {
  const guestWindow = await findGuestWindow(request.params.guestToken);
  if (!guestWindow) {
    throw new GuestError('windowClosed');
  }
  const { deviceId } = parseGuestInput(deviceSchema, { deviceId: request.get('X-Device-Id') });
  return { ...guestWindow, deviceHash: hashClientId(guestWindow.sessionReference.id, deviceId) };
}

/** Returns the Express app behind the Hosting rewrite of /g/. */
export function createGuestApp() {
  const app = express();
  app.disable('x-powered-by');
  app.use(setDefaultHeaders, limitBodySize);

  app.get('/g/:guestToken', async (request, response) => {
    const html = renderPage(await getSharedState(request.params.guestToken));
    response.set('Cache-Control', SHARED_CACHE_CONTROL).send(html);
  });

  app.get('/g/:guestToken/state', async (request, response) => {
    const sharedState = await getSharedState(request.params.guestToken);
    response.set('Cache-Control', SHARED_CACHE_CONTROL).json(sharedState);
  });

  app.get('/g/:guestToken/device', async (request, response) => {
    const guest = await identifyGuest(request);
    const [requests, vote, tip] = await Promise.all([
      getDeviceRequests(guest),
      getDeviceVote(guest),
      getDeviceTip(guest),
    ]);
    response.json({ ...requests, ...vote, ...tip });
  });

  for (const { path, schema, handleWrite } of WRITE_ROUTES) {
    app.post(`/g/:guestToken/${path}`, async (request, response) => {
      const guest = await identifyGuest(request);
      response.json(await handleWrite(guest, parseGuestInput(schema, request.body)));
    });
  }

  app.use(() => {
    throw new GuestError('notFound');
  });
  app.use(sendErrorResponse);
  return app;
}
