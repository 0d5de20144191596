/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'keyboard',
  name: 'WakhaKeyboard',
  displayName: config.name,
  bundleIdentifier: '.keyboard',
  // The app's minimum version. The plugin's default is 18.0.
  deploymentTarget: '16.4',
  entitlements: {
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
