import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulatorConfig';

/** The request line of a Firestore commit over HTTP/1.1, as Firestore Lite and browsers send it. */
const COMMIT_REQUEST_PATTERN = /^POST \S+\/documents:commit/;

/**
 * Starts a loopback TCP proxy in front of each emulator. `ports` has the shape of EMULATOR_PORTS.
 * A fault lasts until `restoreNetwork`.
 */
export async function startFaultProxy() {
  const sockets = new Set();
  let isResetting = false;
  let isHeld = () => false;
  let heldDeliveries = [];
  let oneWayDelayMs = 0;
  let onNextCommit = null;
  const replyHandlersByLink = new Map();
  let downloadedByteCount = 0;

  /** Delivers the data and the end of `source`, one side of the connection `link`, in order. */
  function forwardSocket(source, link, deliverChunk, deliverEnd) {
    let previousDelivery = Promise.resolve();
    function scheduleDelivery(runDelivery) {
      const delay = oneWayDelayMs && new Promise((resolve) => setTimeout(resolve, oneWayDelayMs));
      previousDelivery = Promise.all([previousDelivery, delay]).then(() => {
        if (isHeld(link)) heldDeliveries.push(runDelivery);
        else runDelivery();
      });
    }
    sockets.add(source);
    source.on('data', (chunk) => scheduleDelivery(() => deliverChunk(chunk)));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      scheduleDelivery(deliverEnd);
    });
  }

  function handleConnection(client, targetPort) {
    if (isResetting) {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    const link = { client, upstream };
    client.on('data', (chunk) => {
      if (!onNextCommit || !COMMIT_REQUEST_PATTERN.test(chunk.toString('latin1'))) return;
      onNextCommit(link);
      onNextCommit = null;
    });
    upstream.on('data', (chunk) => {
      downloadedByteCount += chunk.length;
    });
    const deliverRequest = (chunk) => upstream.write(chunk);
    const deliverReply = (chunk) =>
      replyHandlersByLink.has(link) ? replyHandlersByLink.get(link)() : client.write(chunk);
    forwardSocket(client, link, deliverRequest, () => upstream.end());
    forwardSocket(upstream, link, deliverReply, () => client.end());
  }

  /** Resets every connection and each new one, like airplane mode. Held traffic is lost. */
  function resetConnections() {
    isResetting = true;
    heldDeliveries = [];
    sockets.forEach((socket) => socket.destroy());
  }

  const ports = {};
  const servers = [];
  for (const [name, targetPort] of Object.entries(EMULATOR_PORTS)) {
    const server = createServer({ noDelay: true }, (client) =>
      handleConnection(client, targetPort),
    );
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    ports[name] = server.address().port;
    servers.push(server);
  }

  return {
    ports,
    resetConnections,
    getDownloadedByteCount: () => downloadedByteCount,

    /** Passes nothing and reports no error. As TCP retransmits, the traffic arrives on restore. */
    dropTraffic() {
      isResetting = false;
      isHeld = () => true;
    },

    /** Lets the next commit reach the server, then resets the connections instead of replying. */
    loseNextCommitReply: () =>
      new Promise((resolve) => {
        onNextCommit = (link) => {
          // A listener must not tell the client about the commit either.
          isHeld = (otherLink) => otherLink !== link;
          replyHandlersByLink.set(link, () => resolve(resetConnections()));
        };
      }),

    /** Holds the next commit, and nothing else. Resolves once the client has sent it. */
    holdNextCommit: () =>
      new Promise((resolve) => {
        onNextCommit = (link) => {
          isHeld = (otherLink) => otherLink === link;
          resolve();
        };
      }),

    setLatency(roundTripMs) {
      oneWayDelayMs = roundTripMs / 2;
    },

    restoreNetwork() {
      isResetting = false;
      isHeld = () => false;
      onNextCommit = null;
      replyHandlersByLink.clear();
      heldDeliveries.splice(0).forEach((runDelivery) => runDelivery());
    },

    async stopProxy() {
      resetConnections();
      await Promise.all(servers.map((server) => once(server.close(), 'close')));
    },
  };
}
