// Exports the production bundles, and checks through their source maps that none holds a stand-in.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = 'dist/inspected';
// Metro writes `/packages/…` and esbuild `../../../packages/…`.
const ROOT_PREFIX = /^(?:\/|(?:\.\.\/)+)/;
const STAND_IN_SOURCE = /^(?:dev|test|bench)\/|node_modules\/(?:msw|smtp-server)\//;

function exportBundles(workspace: string, platform: string) {
  const options = ['--platform', platform, '--source-maps', '--output-dir', EXPORT_DIRECTORY];
  execFileSync('expo', ['export', ...options], {
    cwd: workspace,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://tracker.example' },
  });
  return join(workspace, EXPORT_DIRECTORY, '_expo/static/js');
}

function listFiles(directory: string, suffix: string) {
  const names = readdirSync(directory).filter((name) => name.endsWith(suffix));
  assert.notEqual(names.length, 0, `${directory} holds no ${suffix} file`);
  return names.map((name) => join(directory, name));
}

function listStandInSources(directory: string) {
  const sources = listFiles(directory, '.map')
    .flatMap((path): string[] => JSON.parse(readFileSync(path, 'utf8')).sources)
    .map((source) => source.replace(ROOT_PREFIX, ''));
  assert.ok(
    sources.some((source) => source.startsWith('packages/core/')),
    `The source paths in ${directory} are not relative to the repository root`,
  );
  return sources.filter((source) => STAND_IN_SOURCE.test(source));
}

// The development bundle is the positive control: the check must find its stand-ins.
const developmentBundles = exportBundles('dev/mobile', 'web');
assert.ok(
  listStandInSources(join(developmentBundles, 'web')).some((source) =>
    source.startsWith('dev/mobile-stand-ins/'),
  ),
  'The check found no stand-in in the development bundle',
);
console.log('development web bundle: stand-ins detected, as expected');

execFileSync('npm', ['run', 'build', '--workspace', 'apps/server'], { stdio: 'ignore' });
const appBundles = exportBundles('apps/mobile', 'all');
const productionBundles = [
  { name: 'server', directory: 'apps/server/dist', suffix: '.js' },
  { name: 'web', directory: join(appBundles, 'web'), suffix: '.js' },
  { name: 'iOS Hermes', directory: join(appBundles, 'ios'), suffix: '.hbc' },
  { name: 'Android Hermes', directory: join(appBundles, 'android'), suffix: '.hbc' },
];
for (const { name, directory, suffix } of productionBundles) {
  const fileCount = listFiles(directory, suffix).length;
  assert.deepEqual(listStandInSources(directory), [], `The ${name} bundle holds stand-ins`);
  console.log(`${name} bundle: ${fileCount} ${suffix} file(s), no stand-in`);
}
