import { defineConfig } from "orval";

export default defineConfig({
  peglight: {
    input: "server/openapi.json",
    output: {
      target: "lib/api/generated/endpoints.ts",
      schemas: { path: "lib/api/generated/schemas", type: "zod" },
      clean: true,
      // Only the fetch client passes the response schema to the mutator, which sends with axios.
      client: "fetch",
      override: {
        header: () => [
          "Generated from server/openapi.json by `npm run generate:api`. Do not edit.",
        ],
        mutator: { path: "lib/api/sendRequest.ts", name: "sendRequest" },
        includeSchemaInArguments: true,
        fetch: { runtimeValidation: true, includeHttpResponseReturnType: false },
        zod: { dateTimeOptions: { offset: true } },
      },
    },
  },
});
