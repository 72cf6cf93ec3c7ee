import type { FastifyInstance } from 'fastify';

/** Identifies the operator's builds of the phone app. */
export interface PhoneAppIdentity {
  appId: string;
  appleTeamId?: string;
  androidCertificateFingerprints?: string[];
}

const ROUTE_OPTIONS = { schema: { hide: true } };

/** Serves the files that iOS and Android read before they open an invite link in the app. */
export function serveAppLinkFiles(app: FastifyInstance, identity: PhoneAppIdentity): void {
  const { appId, appleTeamId, androidCertificateFingerprints } = identity;
  if (appleTeamId) {
    app.get('/.well-known/apple-app-site-association', ROUTE_OPTIONS, () => ({
      applinks: {
        details: [{ appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': '/member/*' }] }],
      },
    }));
  }
  if (androidCertificateFingerprints) {
    app.get('/.well-known/assetlinks.json', ROUTE_OPTIONS, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appId,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
}
