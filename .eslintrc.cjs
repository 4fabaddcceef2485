// Lowest first. A folder imports only from rows above its own, and never from a neighbour in its row.
const LAYERS = [
  ['platform', 'storage'],
  ['codes'],
  ['datasets'],
  ['controls'],
  ['Browse', 'Favorites', 'Practice'],
  ['Search', 'Study', 'CodeDetail'],
  ['Progress', 'Settings'],
  ['Shell'],
];
const WITHOUT_REACT = ['storage', 'codes', 'datasets'];

const layerZones = LAYERS.flatMap((row, depth) =>
  row.flatMap((folder) =>
    LAYERS.slice(depth)
      .flat()
      .filter((other) => other !== folder)
      .map((other) => ({target: `./js/${folder}`, from: `./js/${other}`})),
  ),
);
const appFolders = [...LAYERS.flat().map((folder) => `./js/${folder}`), './js/App.js', './database'];
const toolZone = {target: appFolders, from: ['./scripts', './server', './web', './bench', './js/__test__']};

// web/ imports from server/, and both from scripts/, never the other way. Only tests import from tests.
const TESTS = ['./js/__test__', './scripts/__test__', './server/__test__', './web/__test__', './bench', './checks'];
const toolZones = [
  {target: './scripts', from: ['./server', './web']},
  {target: './server', from: './web'},
  {target: ['./scripts', './server', './web'], from: TESTS},
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  parserOptions: {ecmaVersion: 2022},
  ignorePatterns: ['build/', 'dist/', 'coverage/', '!.eslintrc.cjs'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    eqeqeq: 'error',
    'no-eval': 'error',
    'no-undef': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', {zones: [...layerZones, toolZone]}],
  },
  overrides: [
    {
      files: ['js/**'],
      excludedFiles: ['js/__test__/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {group: ['**/platform/*.js'], message: "Leave out the ending, or the browser gets the phone's file."},
            ],
          },
        ],
      },
    },
    {
      files: WITHOUT_REACT.map((folder) => `js/${folder}/**`),
      rules: {'no-restricted-imports': ['error', {patterns: ['react', 'react-*', '@react-*', '**/platform']}]},
    },
    {
      files: ['{scripts,server,bench,checks,web}/**', '**/__test__/**', '*.cjs', '*.node.js'],
      env: {node: true},
    },
    {
      files: ['{scripts,server,web}/**'],
      excludedFiles: ['**/__test__/**'],
      rules: {'import/no-restricted-paths': ['error', {zones: toolZones}]},
    },
    {files: ['**/__test__/**', 'checks/**'], env: {jest: true}},
    {files: ['*.web.js', 'js/platform/browser/**', '{web,bench,checks}/**'], env: {browser: true}},
  ],
};
