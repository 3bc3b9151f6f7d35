/** Directories of src/ from top to bottom. A layer imports only later ones. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store', 'services'],
  ['database'],
  ['platform', 'styles', 'locales'],
  ['domain'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap(directory =>
    LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter(otherDirectory => otherDirectory !== directory)
      .map(otherDirectory => ({
        target: `./src/${directory}`,
        from: `./src/${otherDirectory}`,
        except: otherDirectory === 'navigation' ? ['./types.ts'] : [],
        message: `${directory}/ must not import ${otherDirectory}/.`,
      })),
  ),
);

const boundaryZones = [
  {
    target: ['App.tsx', ...LAYERS.flat()].map(name => `./src/${name}`),
    from: './src/native',
    message: 'Only index.js imports src/native/.',
  },
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test', './e2e', './bench', './scripts'],
    message: 'The app must build without development tooling.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'structuredClone',
  'TextDecoder',
  'window',
];
const MISSING_INTL_PROPERTIES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_INTL_PROPERTIES.map(property => ({
      object: 'Intl',
      property,
      message: HERMES_MESSAGE,
    })),
    { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
    { property: 'toSorted', message: HERMES_MESSAGE },
    { property: 'formatToParts', message: HERMES_MESSAGE },
    {
      property: 'localeCompare',
      message: 'It constructs a collator per call. Use a cached Intl.Collator.',
    },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'Property[key.name=/^(notation|signDisplay)$/], Literal[value="narrowSymbol"]',
      message: 'Hermes ignores this Intl.NumberFormat option.',
    },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'test-results/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  overrides: [
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        ...hermesRules,
        'import/no-restricted-paths': [
          'error',
          { zones: [...layerZones, ...boundaryZones] },
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', 'test/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
