import { createMemoryBackend } from "@/dev/memoryBackend/createMemoryBackend";

import { createApiClient } from "./apiClient";
import { createImageHeaders } from "./authorization";
import { listPosts } from "./generated/endpoints";

test.each([
  ["unreachable", "unreachable"],
  [{ status: 200, data: "<html>" }, "malformed_response"],
  [{ status: 200, data: { items: [{}], nextCursor: null } }, "malformed_response"],
  [{ status: 401, data: "<html>" }, "unauthenticated"],
  [{ status: 429, data: "" }, "rate_limited"],
  [{ status: 502, data: "<html>" }, "internal_error"],
  [{ status: 409, data: { code: "from_a_newer_server", message: "" } }, "internal_error"],
  [{ status: 404, data: { code: "not_found", message: "" } }, "not_found"],
] as const)("the response %j rejects with %s", async (fault, code) => {
  const backend = createMemoryBackend();
  backend.faults.set("*", fault);

  const request = listPosts({}, { client: createApiClient(backend.services) });

  await expect(request).rejects.toMatchObject({ code });
});

test("a build without an API address sends nothing", async () => {
  const httpAdapter = jest.fn();

  const request = listPosts({}, { client: createApiClient({ apiUrl: null, httpAdapter }) });

  await expect(request).rejects.toMatchObject({ code: "not_configured" });
  expect(httpAdapter).not.toHaveBeenCalled();
});

describe("createImageHeaders", () => {
  const API_URL = "https://api.peglight.test";

  test("gives the token to the API's origin", () => {
    expect(createImageHeaders(`${API_URL}/media/1`, API_URL, "secret")).toEqual({
      Authorization: "Bearer secret",
    });
  });

  test.each([
    "https://other.test/media/1",
    "https://api.peglight.test.other.test/media/1",
    "https://api.peglight.test@other.test/media/1",
    "https://api.peglight.test:8443/media/1",
    "http://api.peglight.test/media/1",
  ])("withholds the token from %s", (url) => {
    expect(createImageHeaders(url, API_URL, "secret")).toBeUndefined();
  });
});
