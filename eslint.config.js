import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'app/android/', 'app/ios/']),
  { files: ['app/**/*.{js,ts,tsx}', 'dev/app/**/*.{js,ts,tsx}'], extends: [expoConfig] },
  { files: ['*.js'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['app/index.tsx', '{app,backend,contract}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['@wakha/dev-*', '**/dev/**'], message: 'Production code must not import from dev/.' },
          ],
        },
      ],
    },
  },
);
