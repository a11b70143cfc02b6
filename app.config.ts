import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.legible.inspector';
const BLACK = '#000000';

const config: ExpoConfig = {
  name: 'Legible',
  slug: 'legible',
  scheme: 'legible',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BLACK,
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/initial.png',
      monochromeImage: './assets/images/initial.png',
      backgroundColor: BLACK,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/images/initial.png', imageWidth: 200, backgroundColor: BLACK }],
  ],
  experiments: { typedRoutes: true },
  extra: { proListPrice: '$9.99', proProductId: 'legible_pro' },
};

export default config;
