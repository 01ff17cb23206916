const { expo: releaseConfig } = require('../app.json');

const INTERNET_PERMISSION = 'android.permission.INTERNET';

// Paths in app.json are relative to the repository root.
const config = JSON.parse(JSON.stringify(releaseConfig).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  name: `${config.name} Dev`,
  slug: `${config.slug}-dev`,
  platforms: [...config.platforms, 'web'],
  web: { favicon: require.resolve(config.icon) },
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: {
    ...config.android,
    package: `${config.android.package}.dev`,
    // A debug build loads its bundle from Metro.
    blockedPermissions: config.android.blockedPermissions.filter(
      (name) => name !== INTERNET_PERMISSION,
    ),
  },
};
