const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** The packages that ship as ES modules or untranspiled source, by name prefix. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@op-engineering',
  'lucide-react-native',
  '@formatjs',
  '@ark',
  'arktype',
  'arkregex',
  'birpc',
  'immer',
];

function createProject(preset, testMatch) {
  const scriptTransformer = preset.transform['\\.[jt]sx?$'];
  return {
    displayName: preset.displayName,
    haste: preset.haste,
    moduleNameMapper: preset.moduleNameMapper,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs'],
    testMatch,
    testPathIgnorePatterns: [
      '/node_modules/',
      '<rootDir>/(src/(core|engine|storage)|test/engine)/.*\\.test\\.ts$',
    ],
    modulePathIgnorePatterns: ['<rootDir>/(build|ios|android)/'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: '<rootDir>/test/support/jest/resolver.js',
    transform: {
      ...preset.transform,
      '\\.mjs$': scriptTransformer,
      '\\.po$': '<rootDir>/test/support/jest/catalogTransformer.js',
      '\\.(txt|wasm)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/support/jest/unmountAfterEach.ts',
      '<rootDir>/test/support/jest/setUpEnvironment.ts',
    ],
  };
}

const CROSS_FEATURE_TESTS = '<rootDir>/test/**/*.test.{ts,tsx}';

module.exports = {
  // The real engine traces full photos in these tests.
  testTimeout: 120_000,
  projects: [
    createProject(iosPreset, ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}', CROSS_FEATURE_TESTS]),
    createProject(androidPreset, [CROSS_FEATURE_TESTS]),
  ],
};
