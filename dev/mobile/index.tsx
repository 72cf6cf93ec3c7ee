import '@expo/metro-runtime';
import { createProductionServices } from '@tracker/mobile/src/production-services.ts';
import { Root } from '@tracker/mobile/src/Root.tsx';
import { registerRootComponent } from 'expo';
import { createLocalAuthProvider } from '../mobile-stand-ins/local-auth-provider.ts';
import { createLocalPushProvider } from '../mobile-stand-ins/local-push-provider.ts';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const plexTvUrl = process.env.EXPO_PUBLIC_PLEX_TV_URL;
if (!apiUrl || !plexTvUrl) {
  throw new Error(
    'EXPO_PUBLIC_API_URL or EXPO_PUBLIC_PLEX_TV_URL is unset: start this app with `npm run dev`',
  );
}

const productionServices = createProductionServices(apiUrl, {
  accountUrl: plexTvUrl,
  clientsUrl: plexTvUrl,
});
const services = {
  ...productionServices,
  authProvider: createLocalAuthProvider(productionServices),
  pushProvider: createLocalPushProvider(productionServices),
};

registerRootComponent(() => <Root services={services} />);
