import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import type {
  ApiPath,
  HttpMethod,
  Page,
  RequestBody,
  RequestParameters,
  ResponseBody,
} from './types';

export type SendRequest = <Data = unknown>(
  config: AxiosRequestConfig,
) => Promise<AxiosResponse<Data>>;

export type RequestOptions<Method extends HttpMethod, Path extends ApiPath<Method>> = Partial<
  RequestParameters<Method, Path>
> & {
  body?: RequestBody<Method, Path>;
  signal?: AbortSignal;
  timeoutMs?: number;
};

type ApiMethod<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  options?: RequestOptions<Method, Path>,
) => Promise<ResponseBody<Method, Path>>;

export type ApiClient = { [Method in HttpMethod]: ApiMethod<Method> } & {
  /** For bodies that are not JSON: uploads, ranges and exports. */
  send: SendRequest;
};

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
}

function fillPathTemplate(template: string, values: UntypedOptions['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(values[name]));
}

export function createApiClient(send: SendRequest): ApiClient {
  const createMethod = <Method extends HttpMethod>(method: Method) =>
    (async (template: string, options: UntypedOptions = {}) => {
      const response = await send({
        method,
        url: fillPathTemplate(template, options.path),
        params: options.query,
        data: options.body,
        signal: options.signal,
        timeout: options.timeoutMs,
      });
      return response.status === 204 ? undefined : response.data;
    }) as ApiMethod<Method>;

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
    send,
  };
}

export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  let page = await fetchPage(undefined);
  const items = [...page.results];
  while (page.next !== null) {
    page = await fetchPage(page.next);
    items.push(...page.results);
  }
  return items;
}
