import type { ServerParts } from './create-server.ts';
import { createHttpCatalogueProvider } from './features/catalogue/index.ts';
import { createExpoPushSender } from './features/notifications/index.ts';
import { createSmtpMailer } from './platform/mailer.ts';
import type { Platform } from './platform/platform.ts';
import type { Settings } from './platform/settings.ts';

/** Builds the real adapters from the settings. */
export function createProductionParts(settings: Settings, platform: Platform): ServerParts {
  const operatorEmail = settings.OPERATOR_EMAIL ?? settings.MAIL_FROM;
  return {
    platform,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    catalogueProvider: createHttpCatalogueProvider(platform.db, settings, operatorEmail),
    pushSender: createExpoPushSender(settings.EXPO_PUSH_URL, settings.EXPO_ACCESS_TOKEN),
    publicUrl: settings.PUBLIC_URL,
    operatorEmail,
    trustProxy: settings.TRUST_PROXY,
  };
}
