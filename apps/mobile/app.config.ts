import type { ExpoConfig } from 'expo/config';

const ICON_BACKGROUND = '#15110d';

const appId = process.env.APP_ID ?? 'org.example.moviebooktracker';
const easProjectId = process.env.EAS_PROJECT_ID;

const config: ExpoConfig = {
  name: 'Movie Book Tracker',
  slug: 'movie-book-tracker',
  scheme: 'moviebooktracker',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundColor: ICON_BACKGROUND,
    },
  },
  web: { output: 'single' },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: ICON_BACKGROUND },
    ],
  ],
  extra: easProjectId ? { eas: { projectId: easProjectId } } : {},
};

export default config;
