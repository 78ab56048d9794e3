import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

// Each entry imports only from the entries after it.
const LAYERS = ['navigation', 'screens', 'features', 'components', 'api', 'services', 'format', 'i18n', 'theme'];
const FEATURES = ['sync', 'notifications', 'profile', 'content', 'bookings', 'payments', 'passes', 'schedule', 'auth'];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'frontend/{jest,e2e,screenshots}/**'];

function buildLayerZones(directory, names) {
  return names.slice(1).map((name, index) => ({
    target: `${directory}/${name}`,
    from: names.slice(0, index + 1).map((higherName) => `${directory}/${higherName}`),
  }));
}

export default defineConfig(
  globalIgnores(['backend/', '**/dist/', '**/.expo/', 'frontend/src/api/schema.ts']),
  expoConfig,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // The compiler checks namespace members, without parsing every dependency again.
      'import/namespace': 'off',
    },
  },
  {
    files: ['frontend/{src,dev}/**/*.{ts,tsx}', 'frontend/index.ts', 'scripts/*.ts'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './frontend/tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...buildLayerZones('frontend/src', LAYERS),
            ...buildLayerZones('frontend/src/features', FEATURES),
            { target: ['frontend/src', 'frontend/index.ts'], from: 'frontend/dev' },
          ],
        },
      ],
    },
  },
);
