import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { ApiError, hasErrorCode, isCodedError } from './api-error';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  /** Base URL of the Cloud Functions, without a function name. */
  functionsUrl: string;
  getIdToken: (forceRefresh: boolean) => Promise<string>;
  /** Observes every failed request before its promise rejects. */
  onError?: (error: ApiError) => void;
}

function toApiError(error: unknown): unknown {
  if (!isAxiosError<unknown>(error)) return error;
  const { response, code, message } = error;
  if (isCancel(error)) return error;
  if (!response) {
    return new ApiError(
      code === 'ETIMEDOUT' ? 'timeout' : 'network_unreachable',
      message,
    );
  }
  const body = response.data;
  return isCodedError(body)
    ? new ApiError(
        body.code,
        'message' in body ? String(body.message) : message,
        body.details,
      )
    : new ApiError('internal', message);
}

/** Returns a function that sends a request with a Bearer token, refreshing it once after a 401. */
export function createHttpClient({
  functionsUrl,
  getIdToken,
  onError,
}: HttpClientOptions) {
  const instance = axios.create({
    baseURL: functionsUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  instance.interceptors.response.use(undefined, (error: unknown) => {
    throw toApiError(error);
  });

  async function sendAttempt<Response>(
    config: AxiosRequestConfig,
    forceRefresh: boolean,
  ) {
    const headers = {
      ...config.headers,
      Authorization: `Bearer ${await getIdToken(forceRefresh)}`,
    };
    return (await instance.request<Response>({ ...config, headers })).data;
  }

  return async function sendRequest<Response>(
    config: AxiosRequestConfig,
  ): Promise<Response> {
    try {
      return await sendAttempt<Response>(config, false).catch(
        (error: unknown) => {
          if (!hasErrorCode(error, 'unauthenticated')) throw error;
          return sendAttempt<Response>(config, true);
        },
      );
    } catch (error) {
      if (error instanceof ApiError) onError?.(error);
      throw error;
    }
  };
}
