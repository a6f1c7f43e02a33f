import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship their own .web.js files. Without .web.ts here, the app's source cannot have twins.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// Several React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

// Without this transform, useAnimatedStyle has no dependencies and animations never update.
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|worklets|gesture-handler)|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    root: resolvePath('.'),
    cacheDir: resolvePath('../../node_modules/.vite/app'),
    appType: 'mpa',
    define,
    plugins: [workletsPlugin],
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
    css: { postcss: { plugins: [tailwindcss(resolvePath('../../tailwind.config.ts'))] } },
    optimizeDeps: {
      // The JSX transform adds these imports after the dependency scan.
      include: ['nativewind', 'nativewind/jsx-runtime', 'nativewind/jsx-dev-runtime'],
      rolldownOptions: { resolve: { extensions }, moduleTypes, transform: { define } },
    },
    server: { warmup: { clientFiles: ['./phone/renderPhone.ts', './page/renderDevPage.tsx'] } },
    build: {
      outDir: resolvePath('../../build/web'),
      emptyOutDir: true,
      // Only tests and benchmarks use this build, and they need readable stack traces.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 10_000,
      rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
    },
  };
});
