import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];
export type User = Schemas['User'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that support `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends ApiPath<Method>> = paths[Path][Method];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

export type RequestBody<Method extends HttpMethod, Path extends ApiPath<Method>> =
  Operation<Method, Path> extends { requestBody?: infer Body }
    ? JsonContent<NonNullable<Body>>
    : undefined;

export type ResponseBody<Method extends HttpMethod, Path extends ApiPath<Method>> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

/** The `path` and `query` parameters of an operation. */
export type RequestParameters<Method extends HttpMethod, Path extends ApiPath<Method>> =
  Operation<Method, Path> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;

export interface Page<Item> {
  results: Item[];
  next: string | null;
}
