const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const { version } = require('./package.json');

// Each store refuses an upload whose build number it has already seen.
const BUILD_NUMBER = 1;

const BRAND_COLOR = '#DC2626';
const DARK_ACCENT_COLOR = '#FCA5A5';
const DARK_BACKGROUND_COLOR = '#0F172A';

const ANDROID_PERMISSIONS = [
  'android.permission.INTERNET', // API requests
  'android.permission.ACCESS_NETWORK_STATE', // Offline detection
  'android.permission.CAMERA', // Barcodes, and photos of documents and installs
  'android.permission.VIBRATE', // Haptic feedback
  'android.permission.POST_NOTIFICATIONS', // Renewal reminders
  'android.permission.RECEIVE_BOOT_COMPLETED', // Rescheduling reminders after a restart
];

// The project template and the libraries' manifests add these for features that the app lacks.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Push notifications
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // Launcher badge counts
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Removes the entitlement that expo-notifications always adds. Local reminders do not need it. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Replaces Android's default teal in the date dialog and the text selection handles. */
function withAndroidAccentColor(config) {
  const { Colors, Styles } = AndroidConfig;
  const createColorMod = (value) => (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: 'colorAccent', value });
    return modConfig;
  };
  const addThemeAttribute = (modConfig) => {
    Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorAccent',
    });
    return modConfig;
  };
  return withPlugins(config, [
    [withAndroidColors, createColorMod(BRAND_COLOR)],
    [withAndroidColorsNight, createColorMod(DARK_ACCENT_COLOR)],
    [withAndroidStyles, addThemeAttribute],
  ]);
}

// Sentry's plugin only uploads source maps, and it fails a release build that has no project.
const sentryPlugins = process.env.SENTRY_PROJECT
  ? [
      [
        '@sentry/react-native',
        { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
      ],
    ]
  : [];

module.exports = {
  name: 'Trackwright',
  slug: 'trackwright',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'com.trackwright.installer',
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'com.trackwright.installer',
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // Mods run in reverse order, so this entry must precede expo-notifications.
    withoutPushEntitlement,
    withAndroidAccentColor,
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Trackwright uses the camera to scan barcodes, and to photograph documents and installs.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    'expo-localization',
    ...sentryPlugins,
  ],
  extra: { apiUrl: process.env.API_URL, sentryDsn: process.env.SENTRY_DSN },
};
