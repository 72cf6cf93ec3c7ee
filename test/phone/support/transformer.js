// The app compiles with Metro's Babel preset. Most dependencies use esbuild instead, because Babel
// needs more than a minute per platform for them on a cold cache.
import babelJest from 'babel-jest';
import { transformSync } from 'esbuild';
import { readFileSync } from 'node:fs';
import { extname, sep } from 'node:path';

const TRANSFORMER_SOURCE = readFileSync(new URL(import.meta.url), 'utf8');
const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };
// Flow types, worklets and mock hoisting exist only as Babel plugins.
const BABEL_ONLY_SOURCE = /@(?:no)?flow|['"]react-native-reanimated['"]|jest\.mock\(/;

function createTransformer({ platform }) {
  const babelTransformer = babelJest.createTransformer({
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  });
  return {
    getCacheKey: (source, path, options) =>
      babelTransformer.getCacheKey(TRANSFORMER_SOURCE + source, path, options),
    process(source, path, options) {
      const isDependency = path.includes(`${sep}node_modules${sep}`);
      if (!isDependency || BABEL_ONLY_SOURCE.test(source)) {
        return babelTransformer.process(source, path, options);
      }
      const { code } = transformSync(source, {
        loader: LOADERS[extname(path)] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        supported: { 'dynamic-import': false },
        define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      });
      return { code };
    },
  };
}

export default { createTransformer };
