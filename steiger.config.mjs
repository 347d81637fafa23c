import fsd from '@feature-sliced/steiger-plugin';
import { defineConfig } from 'steiger';

export default defineConfig([
  ...fsd.configs.recommended,
  { ignores: ['**/*.test.ts', '**/*.test.tsx'] },
  // A slice may have a single consumer when it isolates one job, such as sync or weather.
  { rules: { 'fsd/insignificant-slice': 'off', 'fsd/excessive-slicing': 'off' } },
  { files: ['./src/app/**'], rules: { 'fsd/segments-by-purpose': 'off' } },
]);
