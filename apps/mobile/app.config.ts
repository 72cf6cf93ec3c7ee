import type { ExpoConfig } from 'expo/config';
import { withAppDelegate, withGradleProperties } from 'expo/config-plugins';

const ACCENT_COLOR = '#ffb627';
const ICON_BACKGROUND = '#15110d';

// Home media servers often have no TLS. NSAllowsLocalNetworking leaves out these local addresses.
const ALLOW_HTTP = { NSExceptionAllowsInsecureHTTPLoads: true };
const LOCAL_HTTP_EXCEPTIONS = {
  lan: { ...ALLOW_HTTP, NSIncludesSubdomains: true },
  'home.arpa': { ...ALLOW_HTTP, NSIncludesSubdomains: true },
  '100.64.0.0/10': ALLOW_HTTP,
  'fc00::/7': ALLOW_HTTP,
};

// Expo's template and libraries declare these for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

const appId = process.env.APP_ID ?? 'org.example.moviebooktracker';
const easProjectId = process.env.EAS_PROJECT_ID;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.EAS_BUILD && !apiUrl) {
  throw new Error('Setting EXPO_PUBLIC_API_URL is required in a phone build');
}

// A phone opens an invite link in the app only if the server names the app's id over https.
const inviteHost =
  process.env.APP_ID && apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;

const config: ExpoConfig = {
  name: 'Movie Book Tracker',
  slug: 'movie-book-tracker',
  scheme: 'moviebooktracker',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    associatedDomains: inviteHost ? [`applinks:${inviteHost}`] : undefined,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'The app connects to your Plex, Jellyfin or Xtream server to see which titles it holds.',
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: LOCAL_HTTP_EXCEPTIONS,
      },
    },
  },
  android: {
    package: appId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // Restored secrets could not be decrypted, and the server already holds the library.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: inviteHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: inviteHost, pathPrefix: '/member/' },
          },
        ]
      : [],
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundColor: ICON_BACKGROUND,
    },
  },
  web: { output: 'single' },
  plugins: [
    'expo-router',
    // Also excludes secrets from Android's device-to-device transfer, which ignores allowBackup.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'The photo that you choose becomes your avatar.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'signed_out' },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // Android 8 added notification channels, which hide pushes after an offline sign-out.
          minSdkVersion: 26,
          // Android cannot allow http by address range, so parseServerAddress limits it to local hosts.
          usesCleartextTraffic: true,
        },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: ICON_BACKGROUND },
    ],
  ],
  extra: easProjectId ? { eas: { projectId: easProjectId } } : {},
};

/** Android's AsyncStorage holds 6 MB by default, which a large library outgrows. */
function withLargerStorage(baseConfig: ExpoConfig): ExpoConfig {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(baseConfig, (gradle) => {
    const otherItems = gradle.modResults.filter((item) => !('key' in item && item.key === key));
    return { ...gradle, modResults: [...otherItems, { type: 'property', key, value: '100' }] };
  });
}

/** iOS writes cached requests to disk with their URLs and headers, which can hold credentials. */
function withoutIosHttpCache(baseConfig: ExpoConfig): ExpoConfig {
  const launchMethodStart = /didFinishLaunchingWithOptions[^{]*\{/;
  const statement = 'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)';
  return withAppDelegate(baseConfig, (appDelegate) => {
    const { contents } = appDelegate.modResults;
    if (contents.includes(statement)) return appDelegate;
    if (!launchMethodStart.test(contents)) {
      throw new Error('AppDelegate.swift has no didFinishLaunchingWithOptions method');
    }
    appDelegate.modResults.contents = contents.replace(launchMethodStart, `$&\n    ${statement}`);
    return appDelegate;
  });
}

export default withoutIosHttpCache(withLargerStorage(config));
