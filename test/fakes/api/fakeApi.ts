import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { ApiError } from '@/lib/api/errors';
import type {
  ApiPath,
  HttpMethod,
  RequestBody,
  RequestParameters,
  ResponseBody,
} from '@/lib/api/types';

export type FakeRequest<Method extends HttpMethod, Path extends ApiPath<Method>> = {
  [Key in keyof RequestParameters<Method, Path>]-?: NonNullable<
    RequestParameters<Method, Path>[Key]
  >;
} & { body: RequestBody<Method, Path> };

interface RawResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type RawHandler = (
  config: InternalAxiosRequestConfig,
  path: Record<string, string>,
) => RawResponse | Promise<RawResponse>;

const JSON_HEADERS = { 'content-type': 'application/json' };

export function createApiError(status: number, code: string, extra: object = {}) {
  return new ApiError(status, { code, detail: code, ...extra });
}

function parseBody(data: unknown) {
  return typeof data === 'string' ? JSON.parse(data) : data;
}

/** An in-memory server behind axios. Handlers are typed by the generated API types. */
export class FakeApi {
  isReachable = true;
  readonly requests: { method: string; url: string; query: unknown; body: unknown }[] = [];
  private readonly routes: { method: string; pattern: RegExp; handler: RawHandler }[] = [];

  /** The newest handler for a path wins. Throw `createApiError(...)` to refuse a request. */
  handle<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    template: Path,
    handler: (
      request: FakeRequest<Method, Path>,
    ) => ResponseBody<Method, Path> | Promise<ResponseBody<Method, Path>>,
  ) {
    this.handleRaw(method, template, async (config, path) => {
      const request = { path, query: config.params ?? {}, body: parseBody(config.data) };
      const body = await handler(request as unknown as FakeRequest<Method, Path>);
      return body === undefined ? { status: 204 } : { status: 200, data: JSON.stringify(body) };
    });
  }

  /** For responses that are not JSON, or that need headers. */
  handleRaw(method: HttpMethod, template: string, handler: RawHandler) {
    const pattern = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, pattern, handler });
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const { status, data, headers = JSON_HEADERS } = await this.dispatch(config);
    return { status, data, headers, statusText: '', config };
  };

  private async dispatch(config: InternalAxiosRequestConfig): Promise<RawResponse> {
    const { method = 'get', url = '' } = config;
    this.requests.push({ method, url, query: config.params, body: parseBody(config.data) });
    const route = this.routes.find((entry) => entry.method === method && entry.pattern.test(url));
    try {
      if (!route) throw createApiError(404, 'not_found');
      return await route.handler(config, { ...route.pattern.exec(url)?.groups });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const retryAfter = error.retryAfterS ? { 'retry-after': String(error.retryAfterS) } : null;
      return {
        status: error.status,
        data: error.body,
        headers: { ...JSON_HEADERS, ...retryAfter },
      };
    }
  }
}
