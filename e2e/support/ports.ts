export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8099);
export const API_PORT = Number(process.env.E2E_API_PORT ?? APP_PORT + 1);
