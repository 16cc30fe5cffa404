const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['test/**', '**/__tests__/**'];

/** Forbids imports from the named top-level directories, and from packages that match `packagePatterns`. */
function forbidImports(files, directories, packagePatterns = []) {
  const patterns = [
    { regex: `^(\\.\\./)+(${directories.join('|')})/` },
    ...packagePatterns.map((regex) => ({ regex })),
  ];
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'expo-env.d.ts', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '{@,@contract}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{contract,server,src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  forbidImports(['contract/**'], ['src', 'server', 'dev', 'test'], ['^(?!\\.|zod$|date-fns/|@date-fns/tz$)']),
  forbidImports(['src/**'], ['server', 'dev', 'test'], ['^node:']),
  forbidImports(['server/**'], ['src', 'dev', 'test'], ['^@/']),
  forbidImports(['dev/**'], ['src', 'test'], ['^@/']),
  {
    files: ['contract/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Rules take the time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['server/**'],
    ignores: ['server/main.ts', 'server/cli/main.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only entry points read the environment.' },
      ],
    },
  },
  { files: ['src/services/runtimeSetup.ts', ...TEST_FILES], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
