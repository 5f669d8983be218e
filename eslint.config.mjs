import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEV_IMPORTS = { regex: '^(@terrace/dev|(\\.\\./)+dev)(/|$)', message: 'Nothing imports dev/.' };
const TEST_IMPORTS = { regex: '^(\\.\\./)+test(/|$)', message: 'Only tests import test/.' };
const ZOD_IMPORTS = { regex: '^zod$', message: 'Import zod/v3: the main entry loads every locale at start-up.' };
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|@expo|@react-|node:)',
  message: 'Packages are pure TypeScript: no React, React Native, DOM or Node API.',
};
const RELATIVE_WORKSPACE_IMPORTS = {
  regex: '^(\\.\\./)+(apps|packages|services|src|xml/src|layout/src|dmn/src|render/src)(/|$)',
  message: 'Import another workspace by its @terrace name.',
};

/** Limits the source files of `directory` to the `@terrace` entry points that `allowedWorkspaces` matches. */
function restrictImports(directory, allowedWorkspaces, extraPatterns = []) {
  const workspaceImports = {
    regex: `^@terrace/(?!(${allowedWorkspaces.join('|')})$)`,
    message: `${directory} may import only these workspaces: ${allowedWorkspaces.join(', ') || 'none'}.`,
  };
  const patterns = [
    workspaceImports,
    RELATIVE_WORKSPACE_IMPORTS,
    DEV_IMPORTS,
    TEST_IMPORTS,
    ZOD_IMPORTS,
    ...extraPatterns,
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/src-tauri', 'apps/mobile/{ios,android}', 'test-results', 'coverage']),
  javascript.configs.recommended,
  typescript.configs.strict,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage', '__DEV__'] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Use a color token from src/theme.' },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Translate visible text with i18next.' },
      ],
    },
  },
  restrictImports('packages/xml', [], [PLATFORM_IMPORTS]),
  restrictImports('packages/layout', [], [PLATFORM_IMPORTS]),
  restrictImports('packages/dmn', ['xml', 'layout'], [PLATFORM_IMPORTS]),
  restrictImports('packages/render', ['dmn', 'layout'], [PLATFORM_IMPORTS]),
  restrictImports('services', []),
  restrictImports('src', ['dmn', 'layout', 'render', 'services']),
  restrictImports('apps', ['ui', 'ui/theme/colors', 'dmn', 'render', 'services', 'services/.+']),
  restrictImports('dev', ['ui', 'services', 'services/.+']),
);
