import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Returns zones in which each layer can import only the layers after it, and not its siblings. */
function createLayerZones(layers) {
  return layers.flatMap((directories, index) =>
    directories
      .map((target) => ({
        target,
        from: layers
          .slice(0, index + 1)
          .flat()
          .filter((directory) => directory !== target),
      }))
      .filter(({ from }) => from.length > 0),
  );
}

const WORKSPACE_LAYERS = [
  ['test'],
  ['dev'],
  ['app', 'admin', 'functions'],
  ['packages/api'],
  ['packages/domain'],
];
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'adapters',
  'theme',
].map((name) => [`app/src/${name}`]);

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.local', 'test-results']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,admin,dev,functions,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    languageOptions: {
      parserOptions: {
        project: ['functions', 'app', 'admin', 'dev'].map(
          (workspace) => `${workspace}/tsconfig.json`,
        ),
        tsconfigRootDir: import.meta.dirname,
      },
    },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'app/tsconfig.json' }),
      ],
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: false },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...createLayerZones(WORKSPACE_LAYERS),
            ...createLayerZones(APP_LAYERS),
          ],
        },
      ],
    },
  },
  {
    files: ['{app,admin,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{app,admin,functions,packages/*}/src/**'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['{functions,packages/domain}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message:
            'Take the current time as a parameter instead of reading the system clock.',
        },
      ],
    },
  },
  {
    files: ['{app,admin,packages/api}/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@shiftlark/domain/assistant',
          message:
            'It bundles chrono-node and fuse.js. Import @shiftlark/domain/assistant-chat.',
        },
      ],
    },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in app/src/theme.',
        },
      ],
    },
  },
);
