import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A folder may import only from those before it. */
const layers = {
  'server/src': [
    'platform',
    'models',
    'accounts',
    'indexing',
    'record',
    'retrieval',
    'escalation',
    'drafting',
    'workflows',
    'http',
    'cli',
  ],
  'packages/clinical/src': [
    'text',
    'vocabulary',
    'context',
    'drugs',
    'facts',
    'verify',
    'safety',
    'dictation',
  ],
};

const zones = Object.entries(layers).flatMap(([root, folders]) =>
  folders.slice(0, -1).map((folder, position) => ({
    target: `${root}/${folder}`,
    from: folders.slice(position + 1).map((later) => `${root}/${later}`),
  })),
);

export default defineConfig(
  globalIgnores(['app/{dist,android,ios,.expo}', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import-x/no-duplicates': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    ignores: ['**/*.test.ts'],
    rules: { 'import-x/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['app/src/**'],
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['app/*.js', 'app/**/*.test.{ts,tsx}', 'app/**/testing/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
