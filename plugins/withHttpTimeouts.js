const { withMainApplication } = require('expo/config-plugins');

const TIMEOUT_SEC = 8;
const ANCHOR = 'super.onCreate()';
const PROVIDER_CLASS = 'com.facebook.react.modules.network.OkHttpClientProvider';
const SETUP_CODE = `
    ${PROVIDER_CLASS}.setOkHttpClientFactory {
      ${PROVIDER_CLASS}.createClientBuilder()
        .connectTimeout(${TIMEOUT_SEC}, java.util.concurrent.TimeUnit.SECONDS)
        .pingInterval(${TIMEOUT_SEC}, java.util.concurrent.TimeUnit.SECONDS)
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
