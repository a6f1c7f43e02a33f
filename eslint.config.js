import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// An entry may import only earlier entries, and only through their index. This rules out cycles.
const FEATURE_ORDER = [
  'media',
  'accounts',
  'people',
  'coins',
  'live',
  'chat',
  'hubs',
  'composer',
  'posts',
  'stories',
  'notifications',
  'companion',
  'moderation',
  'profile',
  'discover',
  'home',
  'settings',
];
const MODULE_ORDER = [
  'system',
  'media',
  'accounts',
  'people',
  'posts',
  'chat',
  'hubs',
  'live',
  'coins',
  'discover',
  'companion',
  'notifications',
  'moderation',
  'privacy',
  'sharing',
];

function createLayerZones(parentDirectory, orderedNames) {
  const unlistedName = readdirSync(new URL(parentDirectory, import.meta.url), {
    withFileTypes: true,
  })
    .filter(entry => entry.isDirectory())
    .find(entry => !orderedNames.includes(entry.name))?.name;
  if (unlistedName) throw new Error(`Add ${parentDirectory}/${unlistedName} to eslint.config.js.`);

  return orderedNames.flatMap((importedName, importedIndex) => {
    const from = `${parentDirectory}/${importedName}`;
    const directories = orderedNames.map(name => `${parentDirectory}/${name}`);
    return [
      { from, target: directories.slice(0, importedIndex), message: 'It is later in the order.' },
      {
        from,
        target: [...directories.slice(importedIndex + 1), 'src/core'],
        except: ['./index.ts'],
        message: 'Import its index.',
      },
    ].filter(zone => zone.target.length > 0);
  });
}

const BACKEND_INFRASTRUCTURE = [
  'adapters',
  'config',
  'db',
  'events',
  'http',
  'jobs',
  'middlewares',
  'pages',
  'relay',
  'socket',
  'streaming',
].map(name => `backend/src/${name}`);

const IMPORT_ZONES = [
  {
    target: ['index.ts', 'src', 'contract', 'backend/src', 'console'],
    from: ['dev', 'test', 'bench'],
  },
  { target: ['src', 'contract', 'console'], from: 'backend' },
  { target: 'contract', from: 'src' },
  { target: ['src', 'contract', 'backend/src'], from: 'console' },
  { target: 'backend/src', from: 'src', except: ['./shared/theme'] },
  // The console reuses the parts of the app that import no React Native.
  {
    target: 'console',
    from: 'src',
    except: [
      './shared/theme',
      './shared/streaming',
      './shared/api/apiClient.ts',
      './shared/api/errors.ts',
      './shared/components/content/initials.ts',
    ],
  },
  { target: ['src/core', 'src/features', 'src/shared'], from: 'src/native' },
  { target: ['src/features', 'src/shared', 'src/native'], from: 'src/core' },
  { target: ['src/shared', 'src/native'], from: 'src/features' },
  { target: ['backend/src/relay', 'backend/src/socket'], from: 'backend/src/db' },
  { target: BACKEND_INFRASTRUCTURE, from: 'backend/src/modules' },
  ...createLayerZones('src/features', FEATURE_ORDER),
  ...createLayerZones('backend/src/modules', MODULE_ORDER),
];

// Node and browsers have these, so no test would notice their use.
const MISSING_ON_PHONES_MESSAGE = 'Hermes and React Native do not provide it.';
const GLOBALS_MISSING_ON_PHONES = [
  'Buffer',
  'document',
  'localStorage',
  'location',
  'ReadableStream',
  'structuredClone',
  'TextDecoder',
];
const PROPERTIES_MISSING_ON_PHONES = [
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
  ...Object.entries({
    AbortSignal: ['abort', 'any', 'timeout'],
    Array: ['fromAsync'],
    crypto: ['randomUUID', 'subtle'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    Map: ['groupBy'],
    Object: ['groupBy'],
  }).flatMap(([object, properties]) => properties.map(property => ({ object, property }))),
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', '**/dist', '.data', 'test-results']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    linterOptions: { noInlineConfig: true },
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,contract,backend/src,console/src}/**/*.{ts,tsx}'],
    ignores: ['contract/test/**'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['backend/src/**/*.ts'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['{src,console/src,dev/browser,dev/phone}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'NativeWind drops a function style on phones. Use active: classes.',
        },
        {
          selector:
            'JSXOpeningElement:matches([name.object.name="Animated"], [name.name=/^(FlashList|Svg)$/]) > JSXAttribute[name.name="className"]',
          message: 'NativeWind ignores className on this component on phones. Use style.',
        },
        {
          selector:
            ':matches(JSXAttribute[name.name="role"], Property[key.name="role"]) > Literal[value="slider"]',
          message: 'VoiceOver cannot adjust role="slider". Use accessibilityRole="adjustable".',
        },
      ],
    },
  },
  {
    files: ['{src,contract}/**/*.{ts,tsx}'],
    ignores: ['contract/test/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'An entry point injects stand-ins.' },
        ...GLOBALS_MISSING_ON_PHONES.map(name => ({ name, message: MISSING_ON_PHONES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_ON_PHONES.map(entry => ({
          ...entry,
          message: MISSING_ON_PHONES_MESSAGE,
        })),
      ],
    },
  },
);
