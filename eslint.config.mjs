import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**', '**/__tests__/**', 'e2e/**'];
const DEV_IMPORTS = { group: ['**/dev/**', '**/test/**'], message: 'Production code never imports dev or test code.' };

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

/** The directories of `mobile/src`, highest layer first. A module imports from its own layer and from later ones. */
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['sync'],
  ['stores', 'api', 'services', 'i18n'],
  ['utils', 'theme'],
];

/** Type-only imports that may point at a higher layer: route parameters, API schemas and device interfaces. */
const APP_CONTRACTS = 'navigation/routes|api/types|api/upload|services/types';

function restrictAppImports(directory, ...patterns) {
  const layerIndex = APP_LAYERS.findIndex((layer) => layer.includes(directory.split('/')[0]));
  const higherDirectories = ['App', ...APP_LAYERS.slice(0, layerIndex).flat()].join('|');
  const message = `${directory}/ does not import from a higher layer. See APP_LAYERS.`;
  return restrictImports(
    [`mobile/src/${directory}/**/*.{ts,tsx}`],
    { regex: `^(\\.\\./)+(?!${APP_CONTRACTS})(${higherDirectories})(/|$)`, message },
    { regex: `^(\\.\\./)+(runtime$|(?=${APP_CONTRACTS})(${higherDirectories})/)`, allowTypeImports: true, message },
    ...patterns,
  );
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/*.generated.ts', 'e2e/test-results/'] },
  { files: ['mobile/**'], extends: [expoConfig] },
  {
    ignores: ['mobile/**'],
    extends: [typescriptEslint.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['backend/{src,dev,bench,scripts,guestPage}/**/*.ts', 'mobile/index.ts', 'mobile/{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      // An event handler such as `onPress` may be async: React Native ignores its result.
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
    },
  },
  {
    files: ['mobile/*.js', 'mobile/dev/*.js', 'mobile/test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },

  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // The default export is the documented way to use axios and fast-check.
  { files: ['mobile/**'], rules: { 'import/no-named-as-default-member': 'off', 'import/no-named-as-default': 'off' } },

  restrictImports(['backend/src/**/*.ts']),
  restrictImports(['backend/src/{routes,sockets,subscribers,jobs/handlers}/**/*.ts'], {
    group: ['**/db/repositories/**', '**/db/access/**'],
    allowTypeImports: true,
    message: 'Routes, socket handlers, subscribers and job handlers call services.',
  }),
  restrictImports(['backend/src/services/**/*.ts'], {
    group: ['**/routes/**', '**/sockets/**', '**/subscribers/**'],
    message: 'Services do not depend on their callers.',
  }),
  restrictImports(['backend/src/db/**/*.ts'], {
    group: ['**/services/**', '**/routes/**'],
    allowTypeImports: true,
    message: 'The database layer does not depend on its callers.',
  }),
  {
    files: ['backend/src/db/**/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/LIMIT :/], TemplateElement[value.raw=/LIMIT :/]',
          message: 'Use LIMIT_CLAUSE: with a bare parameter, SQLite prepares the statement again on every run.',
        },
      ],
    },
  },
  {
    files: ['backend/src/**/*.ts'],
    ignores: ['backend/src/db/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(SELECT|INSERT|UPDATE|DELETE FROM) /]', message: 'SQL belongs in src/db.' },
        {
          selector: 'TemplateElement[value.raw=/^\\s*(SELECT|INSERT|UPDATE|DELETE FROM) /]',
          message: 'SQL belongs in src/db.',
        },
      ],
    },
  },

  restrictImports(['mobile/src/**/*.{ts,tsx}']),
  APP_LAYERS.flat().map((directory) => restrictAppImports(directory)),
  restrictAppImports('screens', {
    group: ['@tanstack/*', 'axios', '**/api/client', '**/hooks/useApi*', '**/hooks/useWrite'],
    allowTypeImports: true,
    message: 'A screen uses the hooks of its feature.',
  }),
  restrictAppImports('components/ui', {
    regex: '^\\.\\./(\\w|\\.\\./(screens|hooks/\\w+/))',
    message: 'The design system imports no feature.',
  }),
  {
    files: ['mobile/src/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        ...['toSorted', 'groupBy', 'formatRange'].map((property) => ({ property, message: 'Hermes lacks it.' })),
        { object: 'Alert', property: 'alert', message: 'Use useFeedback.' },
      ],
    },
  },
);
