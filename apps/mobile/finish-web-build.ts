// Adds the service worker that lets the web build start offline, and precompresses the scripts.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';

const webDirectory = join(import.meta.dirname, 'dist/web');

const { warnings } = await generateSW({
  globDirectory: webDirectory,
  globPatterns: ['**/*.{html,js,css,png,svg,ttf}', 'manifest.json'],
  // The default ignores node_modules, which is where Expo puts the fonts of packages.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10_000_000,
  // These names hold a content hash, so the copy in the browser's HTTP cache is valid.
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/health$/, /\.\w+(\?|$)/],
  swDest: join(webDirectory, 'service-worker.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});
if (warnings.length > 0)
  throw new Error(`The service worker is incomplete:\n${warnings.join('\n')}`);

const scriptDirectory = join(webDirectory, '_expo/static/js/web');
for (const name of readdirSync(scriptDirectory)) {
  const path = join(scriptDirectory, name);
  writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
}
