import type { ServerParts } from './create-server.ts';
import { createHttpCatalogueProvider } from './features/catalogue/index.ts';
import { createExpoPushSender } from './features/notifications/index.ts';
import type { PhoneAppIdentity } from './platform/http/app-links.ts';
import { createSmtpMailer, type SmtpMailer } from './platform/mailer.ts';
import type { Platform } from './platform/platform.ts';
import type { Settings } from './platform/settings.ts';

export interface ProductionParts extends ServerParts {
  mailer: SmtpMailer;
}

function readPhoneAppIdentity(settings: Settings): PhoneAppIdentity | undefined {
  const appleTeamId = settings.APPLE_TEAM_ID;
  const androidCertificateFingerprints = settings.ANDROID_CERTIFICATE_FINGERPRINTS;
  if (!appleTeamId && !androidCertificateFingerprints) return undefined;
  if (!settings.APP_ID) {
    throw new Error(
      'Setting APP_ID is required with APPLE_TEAM_ID or ANDROID_CERTIFICATE_FINGERPRINTS',
    );
  }
  return { appId: settings.APP_ID, appleTeamId, androidCertificateFingerprints };
}

/** Builds the real adapters from the settings. */
export function createProductionParts(settings: Settings, platform: Platform): ProductionParts {
  const operatorEmail = settings.OPERATOR_EMAIL ?? settings.MAIL_FROM;
  return {
    platform,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    catalogueProvider: createHttpCatalogueProvider(platform.db, settings, operatorEmail),
    pushSender: createExpoPushSender(settings.EXPO_PUSH_URL, settings.EXPO_ACCESS_TOKEN),
    publicUrl: settings.PUBLIC_URL,
    operatorEmail,
    trustedProxies: settings.TRUST_PROXY,
    phoneAppIdentity: readPhoneAppIdentity(settings),
  };
}
