const path = require('node:path');
const { withGradleProperties } = require('expo/config-plugins');

/** Must exceed the cache budget in src/stores/queryPersistence.js. Android's default is 6 MB. */
const ASYNC_STORAGE_SIZE_MB = 96;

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

module.exports = {
  name: 'Pledgeline',
  slug: 'pledgeline',
  version: '0.1.0',
  scheme: 'pledgeline',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: { bundleIdentifier: 'app.pledgeline', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.pledgeline',
    // Cached donor data must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon-foreground.png'),
      backgroundImage: resolveAsset('adaptive-icon-background.png'),
      monochromeImage: resolveAsset('adaptive-icon-monochrome.png'),
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-localization',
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
    withAsyncStorageSize,
  ],
};
