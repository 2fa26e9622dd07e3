const path = require('node:path');

const { version } = require('./package.json');
const withPrivacyLink = require('./plugins/with-privacy-link');

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const domain = serverUrl?.startsWith('https:') ? new URL(serverUrl).hostname : undefined;
const appId = process.env.APP_ID ?? 'app.sprigday';

module.exports = ({ projectRoot }) => {
  const image = (name) => path.relative(projectRoot, path.join(__dirname, 'assets', name));
  return {
    name: 'Sprigday',
    slug: 'sprigday',
    scheme: 'sprigday',
    version,
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: image('icon.png'),
    ios: {
      bundleIdentifier: appId,
      associatedDomains: domain ? [`applinks:${domain}`, `webcredentials:${domain}`] : [],
    },
    android: {
      package: appId,
      // The journal's copy off the phone is the one on the operator's server, and no other.
      allowBackup: false,
      permissions: [
        'STEPS',
        'SLEEP',
        'HEART_RATE',
        'RESTING_HEART_RATE',
        'HEART_RATE_VARIABILITY',
      ].map((type) => `android.permission.health.READ_${type}`),
      adaptiveIcon: { foregroundImage: image('adaptive-icon.png'), backgroundColor: '#146C38' },
      intentFilters: domain
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host: domain, pathPrefix: '/verify' }],
            },
          ]
        : [],
    },
    web: { output: 'single', favicon: image('favicon.png') },
    plugins: [
      'expo-router',
      'expo-font',
      'expo-localization',
      'expo-web-browser',
      'react-native-health-connect',
      withPrivacyLink,
      [
        '@kingstinct/react-native-healthkit',
        {
          NSHealthShareUsageDescription:
            'Sprigday reads your steps, sleep, heart rate and HRV to fill in your journal.',
          NSHealthUpdateUsageDescription: false,
          background: false,
        },
      ],
      ['expo-notifications', { icon: image('adaptive-icon.png'), color: '#146C38' }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-build-properties', { android: { minSdkVersion: 26 } }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Sprigday uses the photo you pick for one companion answer.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: image('splash.png'),
          imageWidth: 120,
          backgroundColor: '#F7FAF7',
          dark: { backgroundColor: '#0E1611' },
        },
      ],
    ],
    experiments: { reactCompiler: true },
  };
};
