import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// Core is TypeScript source, so it is bundled. Other dependencies load from node_modules.
const externalPackages = Object.keys(manifest.dependencies).filter(
  (name) => name !== '@tracker/core',
);

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['main.ts', 'operator.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: externalPackages,
});
