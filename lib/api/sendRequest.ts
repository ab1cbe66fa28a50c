import type { AxiosRequestConfig } from "axios";
import type { ZodType } from "zod";

import type { ApiClient } from "./apiClient";
import { ApiError } from "./apiError";

type RequestOptions = RequestInit &
  Pick<AxiosRequestConfig, "timeout" | "onUploadProgress"> & {
    /** Required. The generated functions declare all of their options as optional. */
    client?: ApiClient;
    schema?: ZodType;
  };

/** Orval's mutator: sends a generated request through `client` and validates the response. */
export async function sendRequest<Result>(
  url: string,
  { client, schema, method, headers, body, signal, timeout, onUploadProgress }: RequestOptions,
): Promise<Result> {
  if (!client) throw new TypeError(`options.client is missing for ${method} ${url}`);
  const responseBody = await client({
    url,
    method,
    headers: Object.fromEntries(new Headers(headers)),
    data: body,
    signal: signal ?? undefined,
    timeout,
    onUploadProgress,
  });
  const result = schema?.safeParse(responseBody);
  if (result?.error) throw new ApiError("malformed_response", { cause: result.error });
  return result?.data as Result;
}
