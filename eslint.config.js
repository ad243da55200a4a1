import js from '@eslint/js'
import tanstackQuery from '@tanstack/eslint-plugin-query'
import prettier from 'eslint-config-prettier'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const APP_SOURCE = ['src/mobile/{App.tsx,index.js}', 'src/mobile/src/**']
const TESTS = ['**/*.test.{ts,tsx}']

const devImports = {
  group: ['**/dev/**', 'react-dom', 'react-native-web'],
  message: 'Only dev/ and tests may import development code.',
}

const deviceImports = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@invertase/react-native-apple-authentication',
    '@notifee/react-native',
    '@react-native-camera-roll/camera-roll',
    '@react-native-clipboard/clipboard',
    '@react-native-community/netinfo',
    '@sayem314/react-native-keep-awake',
    'react-native-bootsplash',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-mmkv',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-video',
    'react-native-vision-camera',
  ],
  message:
    'Only src/services/native/ may import a device library; call useServices().',
}

export default [
  {
    ignores: [
      'src/backend',
      'src/mobile/{android,build,ios}',
      'src/mobile/src/api/generated',
      '**/dist',
      'playwright-report',
      'test-results',
    ],
  },
  js.configs.recommended,
  ...tseslint.configs.recommended,
  ...tanstackQuery.configs['flat/recommended'],
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/mobile/**/*.{ts,tsx}'],
    ...reactHooks.configs.flat.recommended,
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/mobile/dev/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [deviceImports] }],
    },
  },
  {
    files: APP_SOURCE,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [devImports, deviceImports] },
      ],
    },
  },
  {
    files: ['src/mobile/src/services/native/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
  },
  prettier,
]
