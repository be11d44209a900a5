const { withMainApplication } = require('expo/config-plugins');

const CONNECT_TIMEOUT_SEC = 8;
const PING_INTERVAL_SEC = 8;
/**
 * Ends a stalled TLS handshake or HTTP/1.1 response, which the other two do not cover. It exceeds
 * every timeout in DEFAULT_TIMING, so it never ends a request that the app still waits for.
 */
const READ_TIMEOUT_SEC = 90;
const ANCHOR = 'super.onCreate()';
const PROVIDER_CLASS = 'com.facebook.react.modules.network.OkHttpClientProvider';
const SETUP_CODE = `
    ${PROVIDER_CLASS}.setOkHttpClientFactory {
      ${PROVIDER_CLASS}.createClientBuilder()
        .connectTimeout(${CONNECT_TIMEOUT_SEC}, java.util.concurrent.TimeUnit.SECONDS)
        .readTimeout(${READ_TIMEOUT_SEC}, java.util.concurrent.TimeUnit.SECONDS)
        .pingInterval(${PING_INTERVAL_SEC}, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

/**
 * Makes Android close a connection that has stopped answering. React Native's client has no
 * timeouts and Firestore Lite cannot cancel a request, so on dead Wi-Fi a few stalled requests
 * would block every later one, also after the network returns.
 */
module.exports = function withHttpTimeouts(expoConfig) {
  return withMainApplication(expoConfig, (config) => {
    const { contents, path } = config.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`${path} does not contain "${ANCHOR}"`);
    config.modResults.contents = contents
      .replace(SETUP_CODE, '')
      .replace(ANCHOR, ANCHOR + SETUP_CODE);
    return config;
  });
};
