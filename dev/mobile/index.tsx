import '@expo/metro-runtime';
import { createProductionServices } from '@tracker/mobile/src/production-services.ts';
import { Root } from '@tracker/mobile/src/Root.tsx';
import { registerRootComponent } from 'expo';
import { createLocalAuthProvider } from '../mobile-stand-ins/local-auth-provider.ts';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is unset: start this app with `npm run dev`');

const productionServices = createProductionServices(apiUrl);
const services = {
  ...productionServices,
  authProvider: createLocalAuthProvider(productionServices),
};

registerRootComponent(() => <Root services={services} />);
