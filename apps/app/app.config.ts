import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const fonts = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((name) => ({
  path: `@expo-google-fonts/onest/${name}/Onest_${name}.ttf`,
  weight: parseInt(name),
}));

const config: ExpoConfig = {
  name: 'Messenger Sales CRM',
  slug: 'messenger-sales-crm',
  scheme: 'messenger-sales-crm',
  version: '0.1.0',
  icon: './public/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.messengersalescrm',
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Your team’s server may be on this network.',
    },
  },
  android: { package: 'app.messengersalescrm', allowBackup: false },
  web: { output: 'single' },
  plugins: [
    // Routes are not split: React holds each late screen back for 300 ms, which no tap may cost.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    [
      'expo-font',
      {
        ios: { fonts: fonts.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Onest', fontDefinitions: fonts }] },
      },
    ],
    'expo-localization',
    [
      'expo-audio',
      {
        microphonePermission: 'To record a voice note for a customer.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'To send a photo to a customer.',
        cameraPermission: 'To take a photo for a customer.',
      },
    ],
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-sqlite',
  ],
  experiments: { reactCompiler: true },
};

// A server on the office network has no certificate, and Android cannot exempt local addresses only.
export default withAndroidManifest(config, (android) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
  application.$['android:usesCleartextTraffic'] = 'true';
  return android;
});
