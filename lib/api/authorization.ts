export function createBearerHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** The header for an image request, or undefined if `url` is outside the origin `apiUrl`. */
export function createImageHeaders(
  url: string,
  apiUrl: string,
  token: string,
): Record<string, string> | undefined {
  // The slash ends the authority, so neither "apiUrl.example.org" nor "apiUrl@host" matches.
  return url.startsWith(`${apiUrl}/`) ? createBearerHeader(token) : undefined;
}
