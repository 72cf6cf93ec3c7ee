import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Movie Book Tracker',
  slug: 'movie-book-tracker',
  scheme: 'moviebooktracker',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.example.moviebooktracker', supportsTablet: true },
  android: { package: 'org.example.moviebooktracker' },
  web: { output: 'single' },
  plugins: ['expo-router'],
};

export default config;
