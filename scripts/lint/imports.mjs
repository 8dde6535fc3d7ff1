const capabilities = [
  'audio',
  'backup',
  'capture',
  'editing',
  'encryption',
  'export',
  'import',
  'lock',
  'reminders',
  'upkeep',
];

/** From the bottom up. A folder may import its own layer and those below. */
const layers = [
  ['model'],
  ['ports'],
  ['store'],
  ['streams'],
  ['i18n'],
  capabilities,
  ['notebook'],
  ['theme'],
  ['components'],
  ['context'],
  ['screens', 'navigation'],
];

const nativeOnly = [
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-file-access',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-quick-*',
];

const folders = names => `^(\\.\\.?/)+(src/)?(${names.join('|')})(/|$)`;

const everywhere = [
  {
    regex: folders(['dev', 'test']),
    message: 'Nothing that ships imports dev/ or test/.',
  },
  {
    regex: '^(\\.\\./)+store/(?!(NoteStore|errors|open|transfer/Transfer)$)',
    message: 'The rest of the store is its own. Use NoteStore.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import single icons: the whole set adds 1.5 MB.',
  },
];
const noNative = {
  group: nativeOnly,
  allowTypeImports: true,
  message: 'Only src/phone/index.ts loads native libraries. Take a port.',
};
const noPhone = {
  regex: folders(['phone']),
  message: 'Only index.js imports src/phone.',
};

const restrict = (files, ...patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'react-native-svg',
            importNames: ['SvgUri', 'SvgFromUri', 'Image'],
            message: 'It can load from the network.',
          },
        ],
        patterns: [...everywhere, ...patterns],
      },
    ],
  },
});

const inside = names => names.map(name => `src/${name}/**/*.{ts,tsx}`);
const above = index => layers.slice(index + 1).flat();
const layerOf = name => layers.findIndex(layer => layer.includes(name));
const notFrom = names =>
  names.length === 0
    ? []
    : [
        {
          regex: `^(\\.\\./)+(${names.join('|')})(/|$)`,
          message: 'Imports run one way: see docs/architecture.md.',
        },
      ];

export const importRules = [
  restrict(['index.js'], noNative),
  restrict(['App.tsx', 'src/**/*.{ts,tsx}'], noNative, noPhone),
  ...layers.map((layer, index) =>
    restrict(inside(layer), noNative, noPhone, ...notFrom(above(index))),
  ),
  restrict(
    inside(['theme', 'components']),
    noNative,
    noPhone,
    ...notFrom([
      'store',
      'streams',
      'notebook',
      ...capabilities,
      ...above(layerOf('components')),
    ]),
  ),
  restrict(inside(['phone']), noNative, ...notFrom(above(layerOf('ports')))),
  restrict(['src/phone/index.ts'], ...notFrom(above(layerOf('ports')))),
];
