import axios from "axios";
import type { ZodType } from "zod";

export const apiClient = axios.create({ timeout: 15_000 });

/** Orval's mutator: sends a generated request with axios and validates the response. */
export async function sendRequest<Result>(
  url: string,
  options: RequestInit & { schema?: ZodType },
): Promise<Result> {
  const response = await apiClient.request({
    url,
    method: options.method,
    data: options.body,
    headers: Object.fromEntries(new Headers(options.headers)),
    signal: options.signal ?? undefined,
  });
  return options.schema?.parse(response.data) as Result;
}
