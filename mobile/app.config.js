const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { version } = require('./package.json');

const APP_IDENTIFIER = 'com.wakala.app';
const BRAND_COLOR = '#127536';
const ICON_BACKGROUND_COLOR = '#FFFFFF';

/** Expo sets NODE_ENV to "production" when it bundles a release. */
function readApiUrl() {
  const apiUrl = process.env.API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL (${apiUrl}) must be an https URL in a release build`);
  }
  return apiUrl?.replace(/\/+$/, '');
}

/** The app is in English. Android would mirror its layout on a phone that is set to Arabic. */
function disableRightToLeftLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

module.exports = () => ({
  name: 'Wakala',
  slug: 'wakala',
  scheme: 'wakala',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    // The cache holds guest names and wallet balances.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    disableRightToLeftLayout,
    // The iOS 27 SDK requires the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { apiUrl: readApiUrl() },
});
