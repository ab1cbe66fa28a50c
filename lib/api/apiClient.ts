import axios, { AxiosError, isAxiosError, type AxiosRequestConfig } from "axios";

import { REQUEST_TIMEOUT_MS } from "@/constants/limits";
import type { Services } from "@/lib/services/types";

import { ApiError, type ApiErrorCode } from "./apiError";
import { ErrorBody } from "./generated/schemas";

/** Resolves with the response body, and rejects with an `ApiError`. */
export type ApiClient = (config: AxiosRequestConfig) => Promise<unknown>;

/** For a response that a proxy wrote, whose body is not an `ErrorBody`. */
const CODE_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  401: "unauthenticated",
  413: "payload_too_large",
  429: "rate_limited",
};

function getErrorCode({ response, code }: AxiosError): ApiErrorCode {
  if (!response) return code === AxiosError.ETIMEDOUT ? "timeout" : "unreachable";
  const body = ErrorBody.safeParse(response.data).data;
  return body?.code ?? CODE_BY_STATUS[response.status] ?? "internal_error";
}

/** The client sends no credentials, and reaches no origin but `apiUrl`. */
export function createApiClient({
  apiUrl,
  httpAdapter,
}: Pick<Services, "apiUrl" | "httpAdapter">): ApiClient {
  if (apiUrl === null) return () => Promise.reject(new ApiError("not_configured"));

  const instance = axios.create({
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  return async (config) => {
    try {
      return (await instance.request(config)).data;
    } catch (cause) {
      throw isAxiosError(cause) ? new ApiError(getErrorCode(cause), { cause }) : cause;
    }
  };
}
