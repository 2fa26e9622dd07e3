const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Top to bottom. A folder imports only from those after it. */
const LAYERS = [
  'app',
  'features',
  'components',
  'hooks',
  'services',
  'constants',
  'locales',
  'core',
];
const TOOLING = ['dev', 'e2e', 'bench', 'scripts'];
const TESTS = ['**/__tests__/**'];

const folders = (names) => ({
  regex: `^@/(${names.join('|')})(/|$)`,
  message: 'A folder imports only from the layers below it.',
});
const parentPaths = { regex: '^\\.\\./', message: 'Import from another folder through "@/".' };
const insides = {
  regex: '^@/(features|core)/[^/]+/',
  message: 'Import a feature or an area of core through its entry file.',
};
const EXTRA = {
  services: [{ regex: '^react$', message: 'Services hold no React; bind them in hooks/.' }],
  core: [{ regex: '^(react|expo|node:|axios|pg$)', message: 'Core holds no React and no I/O.' }],
};

const restrict = (files, above, extra = []) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [folders([...TOOLING, ...above]), parentPaths, insides, ...extra] },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  expo,
  {
    rules: {
      eqeqeq: 'error',
      // The type check covers these, and they parse every dependency to do it again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  ...LAYERS.map((layer, index) =>
    restrict([`${layer}/**`], ['server', ...LAYERS.slice(0, index)], EXTRA[layer]),
  ),
  restrict(['index.tsx'], ['server']),
  restrict(['server/**'], LAYERS.slice(0, -1)),
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.name='dayjs'][arguments.length=0]",
          message: 'Core has no clock: take the time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['{app,features,components}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from constants/theme.',
        },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Text comes from locales/.' },
      ],
    },
  },
]);
