/** A `localStorage` entry with this key overrides the API's port. Playwright sets it. */
export const API_PORT_STORAGE_KEY = "peglight.dev.apiPort";
