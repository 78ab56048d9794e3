import type { AxiosInstance } from 'axios';

import { convertToApiError } from './errors';
import type { paths } from './schema';

type Method = 'get' | 'post' | 'patch' | 'delete';

type JsonContent<Value> = { content: { 'application/json': Value } };

type PathWith<M extends Method> = { [P in keyof paths]: paths[P][M] extends undefined ? never : P }[keyof paths];

type ResponseOf<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : undefined;

interface RequestOf<Operation> {
  /** Replaces `{id}` in the path. */
  id?: string;
  query?: Operation extends { parameters: { query?: infer Query } } ? Query : never;
  body?: Operation extends { requestBody?: JsonContent<infer Body> } ? Body : never;
}

type ApiMethod<M extends Method> = <P extends PathWith<M>>(
  path: P,
  request?: RequestOf<paths[P][M]>,
) => Promise<ResponseOf<paths[P][M]>>;

/** Paths, parameters and bodies are checked against the OpenAPI file. Every method rejects with an ApiError. */
export type ApiClient = { [M in Method]: ApiMethod<M> };

export function createApiClient(http: AxiosInstance): ApiClient {
  function createMethod<M extends Method>(method: M): ApiMethod<M> {
    return async (path, { id = '', query, body } = {}) => {
      const url = path.replace('{id}', encodeURIComponent(id));
      try {
        return (await http.request<ResponseOf<paths[typeof path][M]>>({ method, url, params: query, data: body })).data;
      } catch (error) {
        throw convertToApiError(error);
      }
    };
  }
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}
