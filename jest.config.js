const { transform } = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@?firebase',
  'lucide-react-native',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/app/src'],
  testMatch: ['**/*.test.tsx'],
  testTimeout: 60_000,
  setupFiles: ['<rootDir>/test/support/jest-setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/src/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { ...transform['\\.[jt]sx?$'][1], presets: ['babel-preset-expo'] },
    ],
    '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};
