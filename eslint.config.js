import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const missingOnHermes = [
  {
    selector: 'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|groupBy|Segmenter)$/]',
    message: 'Hermes does not have this.',
  },
  { selector: 'MemberExpression[property.name=/^format.*Parts$/]', message: 'Hermes on iOS lacks this.' },
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not have the v flag.' },
];
const colourLiteral = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|(rgb|hsl)a?\\(.*)$/]',
  message: 'Colours live in contract/src/tokens.',
};
const deadOnWeb = { name: 'react-native', importNames: ['Alert'], message: 'It does nothing on the web.' };
const rawControls = {
  name: 'react-native',
  importNames: ['Pressable', 'TextInput', 'TouchableOpacity', 'TouchableHighlight', 'Switch', 'Text'],
  message: 'Use components/primitives.',
};
const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import icons one by one: lucide-react-native/icons/heart.',
};
const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'tests/**'];

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'data/', 'mobile/{ios,android}/', 'test-results/'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{mobile,admin}/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['contract/src/**'],
    ignores: tests,
    rules: { 'no-restricted-syntax': ['error', ...missingOnHermes] },
  },
  { files: ['admin/src/**'], ignores: tests, rules: { 'no-restricted-syntax': ['error', colourLiteral] } },
  {
    files: ['mobile/src/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': ['error', ...missingOnHermes, colourLiteral],
      'no-restricted-imports': ['error', deadOnWeb, rawControls, iconBarrel],
    },
  },
  {
    files: ['mobile/src/components/primitives/**'],
    rules: { 'no-restricted-imports': ['error', deadOnWeb, iconBarrel] },
  },
  // Metro and Jest load these as CommonJS.
  {
    files: ['mobile/*.js', 'mobile/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Tests are not type-checked.
  {
    files: tests,
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-non-null-assertion': 'off' },
  },
);
