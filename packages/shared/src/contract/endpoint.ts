// The declaration of one HTTP endpoint. Server validation, typed clients and
// the OpenAPI document are all derived from these declarations.
import type { z } from 'zod';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: 'public' | 'rider' | 'ops';
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: z.ZodType;
  status: 200 | 201 | 202 | 204;
  /** Schema of a JSON response. */
  response?: z.ZodType;
  /** Media type of a response that is not JSON. */
  contentType?: string;
}

export type EndpointTable = Record<string, Endpoint>;

export type RequestPart = 'params' | 'query' | 'headers' | 'body';

/** What a client sends. */
export type EndpointInput<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.input<E[Part]>;
};

/** What a handler receives after validation. */
export type ParsedEndpointInput<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends {
  response: z.ZodType;
}
  ? z.output<E['response']>
  : void;

export function buildEndpointPath(
  endpoint: Endpoint,
  params: Record<string, string | number> = {}
): string {
  return endpoint.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) {
      throw new Error(`Missing path parameter "${name}" for ${endpoint.path}`);
    }
    return encodeURIComponent(value);
  });
}
