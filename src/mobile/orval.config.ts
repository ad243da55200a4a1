import { defineConfig } from 'orval'

export default defineConfig({
  hookline: {
    input: '../backend/openapi.yaml',
    output: {
      target: 'src/api/generated/endpoints.ts',
      schemas: { path: 'src/api/generated/model.ts', mode: 'single' },
      client: 'react-query',
      httpClient: 'axios',
      clean: true,
      override: {
        header: () => [
          'Generated from openapi.yaml by `npm run generate:api`.',
        ],
        mutator: { path: 'src/api/sendRequest.ts', name: 'sendRequest' },
      },
    },
  },
})
