const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Page pedals focus a full-screen view, which Android would tint grey after the first press. */
module.exports = function withoutFocusHighlight(expoConfig) {
  return withAndroidStyles(expoConfig, (config) => ({
    ...config,
    modResults: AndroidConfig.Styles.assignStylesValue(config.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:defaultFocusHighlightEnabled',
      value: 'false',
      targetApi: '26',
    }),
  }));
};
