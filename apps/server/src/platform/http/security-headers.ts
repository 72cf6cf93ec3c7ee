import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

const CATALOGUE_IMAGE_ORIGINS = [
  'https://image.tmdb.org',
  // The logo that TMDB requires in the credits.
  'https://www.themoviedb.org',
  'https://covers.openlibrary.org',
  // Open Library redirects requests for covers to the Internet Archive.
  'https://archive.org',
  'https://*.archive.org',
];

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [NONE],
      scriptSrc: [SELF],
      // react-native-web inserts style elements at run time.
      styleSrc: [SELF, "'unsafe-inline'"],
      fontSrc: [SELF],
      manifestSrc: [SELF],
      imgSrc: [SELF, 'data:', 'blob:', ...CATALOGUE_IMAGE_ORIGINS],
      // The app contacts media servers directly, at addresses that members enter.
      connectSrc: [SELF, 'blob:', 'https:', 'http:'],
      baseUri: [NONE],
      formAction: [NONE],
      frameAncestors: [NONE],
    },
  },
  crossOriginResourcePolicy: { policy: 'same-site' },
  // The operator's subdomains may serve plain http.
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
});

export function addSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, continueRequest) => {
    setSecurityHeaders(request.raw, reply.raw, () => continueRequest());
  });
}
