const { existsSync, readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer may import only the layers after it.
const LAYERS = [
  'App.tsx',
  'navigation',
  'features',
  'components/ledger',
  'components/chart',
  'components/ui',
  'providers',
  'services',
  'db',
  'domain',
  'theme',
].map((layer) => `./src/${layer}`);

const features = existsSync('src/features') ? readdirSync('src/features') : [];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
    message: 'Imports point down the layers in docs/architecture.md.',
  })),
  ...features.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'Features meet through navigation, the providers and the shared components.',
  })),
  {
    target: ['./src', './modules', './index.ts'],
    from: ['./dev', './test', './e2e', './bench'],
    message: 'The release builds without development code.',
  },
];

const message = 'Hermes lacks this on at least one platform.';
const missingInHermes = Object.entries(require('./test/missingInHermes')).flatMap(([object, properties]) =>
  // Lint cannot tell an instance's type, so a method is banned by its name alone.
  properties.map((property) =>
    object.endsWith('.prototype') ? { property, message } : { object, property, message },
  ),
);

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const heavyImports = ['zod', 'date-fns', '@expo/vector-icons', '@expo-google-fonts/lexend'].map((name) => ({
  name,
  message: 'The whole package would ship. Import one path, such as zod/v3 or date-fns/format.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'test-results', 'playwright-report'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', '{src,modules}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Test switches live in dev/.' }],
      'no-restricted-imports': ['error', { paths: heavyImports }],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message },
        { selector: 'Literal[value="narrowSymbol"]', message },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: heavyImports,
          patterns: [{ regex: '^@?(react|expo)', message: 'The rules are plain TypeScript.' }],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...missingInHermes,
        { object: 'Date', property: 'now', message: 'Today and now are arguments.' },
      ],
    },
  },
]);
