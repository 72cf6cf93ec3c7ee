import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createProductionServices } from './src/production-services.ts';
import { Root } from './src/Root.tsx';

function getApiUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('Setting EXPO_PUBLIC_API_URL is required in a phone build');
  return apiUrl.replace(/\/+$/, '');
}

const services = createProductionServices(getApiUrl(), {
  accountUrl: 'https://plex.tv',
  clientsUrl: 'https://clients.plex.tv',
});

registerRootComponent(() => <Root services={services} />);
