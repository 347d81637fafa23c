import { defineConfig } from 'orval';

const input = './server/openapi.json';
const outputDirectory = './src/shared/api/generated';

export default defineConfig({
  client: {
    input,
    output: {
      target: `${outputDirectory}/client.ts`,
      client: 'react-query',
      override: { mutator: { path: './src/shared/api/http-client.ts', name: 'sendRequest' } },
    },
  },
  validators: {
    input,
    output: { target: `${outputDirectory}/validators.ts`, client: 'zod' },
  },
});
