const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Restricts the imports of `src/<layer>` to itself and `allowedLayers`. */
function createLayerZone(layer, allowedLayers) {
  return {
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
    message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
  };
}

const layerZones = [
  createLayerZone('domain', []),
  createLayerZone('config', ['domain']),
  createLayerZone('ports', ['domain']),
  createLayerZone('adapters', ['ports', 'domain']),
  createLayerZone('design-system', []),
  createLayerZone('presentation', ['domain', 'config', 'ports', 'design-system']),
  { target: './src/App.tsx', from: './src/adapters', message: 'Only the entry points import adapters.' },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './e2e', './bench'],
    message: 'Production code must not import development code.',
  },
];

const WORD = '/[A-Za-zÀ-ÿ]{2}/';
const TEXT_PROP =
  'JSXAttribute[name.name=/^(aria-label|aria-valuetext|accessibilityHint|placeholder|title|subtitle|label|message|detail|caption|hint|.+(Label|Title|Text|Message))$/]';
const TEXT_CONTAINER = `:matches(${TEXT_PROP}, JSXElement, JSXFragment) > JSXExpressionContainer`;
const hardCodedTextRules = [
  `JSXText[value=${WORD}]`,
  `${TEXT_PROP} > Literal[value=${WORD}]`,
  `${TEXT_CONTAINER} > Literal[value=${WORD}]`,
  `${TEXT_CONTAINER} > :matches(ConditionalExpression, LogicalExpression) > Literal[value=${WORD}]`,
  `${TEXT_CONTAINER} > TemplateLiteral > TemplateElement[value.raw=${WORD}]`,
].map((selector) => ({ selector, message: 'Visible text must come from src/presentation/i18n.' }));

const TEST_FILES = ['**/__tests__/**', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', 'reports', 'coverage', '.stryker-tmp', '.cache', '**/.expo']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...hardCodedTextRules],
    },
  },
  {
    files: ['src/{domain,config}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'src/domain and src/config import no package.' }] },
      ],
    },
  },
  {
    // React Navigation's getComponent loads a screen lazily through require().
    files: ['src/presentation/navigation/*Navigator.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
