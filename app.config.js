const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');
const privacyManifests = require('./privacyManifest');

/** Must exceed the cache budget in src/stores/queryPersistence.js. Android's default is 6 MB. */
const ASYNC_STORAGE_SIZE_MB = 96;

const MICROPHONE_PERMISSION = 'Pledgeline uses the microphone for your calls and to record voicemails.';

// Absolute, because dev/app.config.js reuses this configuration from another directory.
const resolveAsset = (fileName) => path.join(__dirname, 'assets', fileName);

function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const property = {
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: String(ASYNC_STORAGE_SIZE_MB),
    };
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== property.key),
      property,
    ];
    return gradleConfig;
  });
}

/** Android 14 requires a foreground service to declare its types, and the library's manifest declares none. */
function withCallServiceTypes(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const name = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== name),
      { $: { 'android:name': name, 'android:foregroundServiceType': 'microphone|mediaPlayback' } },
    ];
    return manifestConfig;
  });
}

module.exports = {
  name: 'Pledgeline',
  slug: 'pledgeline',
  version: '0.1.0',
  scheme: 'pledgeline',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: {
    bundleIdentifier: 'app.pledgeline',
    privacyManifests,
    config: { usesNonExemptEncryption: false },
    // A call continues while the screen is locked.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: 'app.pledgeline',
    // Without this file from the operator's Firebase project, Android gets no device token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Cached donor data must not be copied to a cloud backup.
    allowBackup: false,
    permissions: [
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
    ],
    // The WebRTC plugin adds these for video calls.
    blockedPermissions: ['android.permission.CAMERA', 'android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon-foreground.png'),
      backgroundImage: resolveAsset('adaptive-icon-background.png'),
      monochromeImage: resolveAsset('adaptive-icon-monochrome.png'),
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    // Calls configure background audio themselves, and a voicemail is played only in the foreground.
    ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false }],
    'expo-font',
    'expo-localization',
    [
      'expo-notifications',
      { icon: resolveAsset('notification-icon.png'), color: '#5563d6', defaultChannel: 'reminders' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-icon.png'),
        imageWidth: 120,
        backgroundColor: '#f5f7fa',
        dark: { backgroundColor: '#0f0e17' },
      },
    ],
    [
      '@config-plugins/react-native-webrtc',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        // App Store review requires this text because WebRTC links the camera API. It is never shown.
        cameraPermission: 'Pledgeline does not use the camera.',
      },
    ],
    withAsyncStorageSize,
    withCallServiceTypes,
  ],
};
