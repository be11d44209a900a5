import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { LOOPBACK_HOST } from '../../dev/emulatorConfig';
// Sets the environment in which the functions reach the emulators.
import './callables';
import { handleGuestRequest } from '../../functions/guest/index';

function createDevice(pageUrl, deviceId) {
  async function callEndpoint(route, input) {
    const response = await fetch(`${pageUrl}${route}`, {
      method: input ? 'POST' : 'GET',
      headers: { 'Content-Type': 'application/json', 'X-Device-Id': deviceId },
      body: JSON.stringify(input),
    });
    const isJson = response.headers.get('Content-Type').includes('json');
    const body = await (isJson ? response.json() : response.text());
    return { status: response.status, headers: Object.fromEntries(response.headers), body };
  }

  return {
    getPage: () => callEndpoint(''),
    getSharedState: () => callEndpoint('/state'),
    getDeviceState: () => callEndpoint('/device'),
    sendRequest: (input) =>
      callEndpoint('/requests', { idempotencyKey: randomUUID(), songText: 'Slow Burn', ...input }),
    sendVote: (input) => callEndpoint('/votes', { optionIndex: 0, ...input }),
    sendTip: (input) =>
      callEndpoint('/tips', { idempotencyKey: randomUUID(), amount: 5, ...input }),
    reportTipFailure: (input) => callEndpoint('/tip-failures', { ...input }),
  };
}

/**
 * Serves the guest function from this process, because the Functions emulator forks a process per
 * concurrent request. Returns `{ connectDevice({ guestToken }, deviceId?), stopServer }`.
 */
export async function startGuestServer() {
  // Like Cloud Functions, the host parses the body first and keeps its bytes in rawBody.
  const parseBody = express.json({
    verify: (request, response, rawBody) => Object.assign(request, { rawBody }),
  });
  const server = express().use(parseBody, handleGuestRequest).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const origin = `http://${LOOPBACK_HOST}:${server.address().port}`;
  return {
    connectDevice: ({ guestToken }, deviceId = randomUUID()) =>
      createDevice(`${origin}/g/${guestToken}`, deviceId),
    stopServer: () => once(server.close(), 'close'),
  };
}

/** Runs the server for the tests of one Jest file, and returns its `connectDevice`. */
export function setUpGuestServer() {
  let server;
  beforeAll(async () => {
    server = await startGuestServer();
  });
  afterAll(() => server.stopServer());
  return (guestSession, deviceId) => server.connectDevice(guestSession, deviceId);
}

/** Calls `sendCall` `count` times in parallel and returns the number of responses by status. */
export async function countParallelStatuses(count, sendCall) {
  const responses = await Promise.all(Array.from({ length: count }, () => sendCall()));
  const countsByStatus = {};
  for (const { status } of responses) {
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}
