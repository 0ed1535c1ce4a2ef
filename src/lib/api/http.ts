import { create, isCancel, type AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';

import { ApiError, UnreachableError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

function getContentType(response: AxiosResponse): string {
  return String(response.headers['content-type'] ?? '');
}

function isBinaryOrTextRequest(response: AxiosResponse): boolean {
  return (response.config.responseType ?? 'json') !== 'json';
}

/** A captive portal or a gateway answers with its own page. The API never sends HTML. */
function isApiResponse(response: AxiosResponse): boolean {
  if (isBinaryOrTextRequest(response)) {
    return !getContentType(response).includes('text/html');
  }
  return response.status === 204 || getContentType(response).includes('json');
}

function createApiError(response: AxiosResponse): ApiError {
  const body = response.data?.code ? response.data : { code: 'http_error', detail: '' };
  // A proxy may send a date instead of seconds.
  const retryAfterS = Number(response.headers['retry-after']) || null;
  return new ApiError(response.status, body, retryAfterS);
}

/** An axios instance that rejects with ApiError or UnreachableError, and reports reachability. */
export function createHttpClient(
  baseURL: string,
  reportReachability: (isReachable: boolean) => void,
): AxiosInstance {
  const http = create({ baseURL, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });
  http.interceptors.response.use(
    (response) => {
      const isFromServer = isApiResponse(response);
      reportReachability(isFromServer);
      if (!isFromServer) {
        throw new UnreachableError(`content type "${getContentType(response)}" is not the API's`);
      }
      if (response.status >= 400) {
        throw createApiError(response);
      }
      return response;
    },
    (error: AxiosError) => {
      const { message } = error;
      if (isCancel(error)) {
        throw error;
      }
      reportReachability(false);
      throw new UnreachableError(message);
    },
  );
  return http;
}
