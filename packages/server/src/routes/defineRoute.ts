// Pairs an endpoint declaration with a handler that is typed from its schemas.
import type {
  Endpoint,
  EndpointResponse,
  ParsedEndpointInput,
} from '@evenfare/shared/contract/endpoint';
import type { RiderSession } from '../services/auth/sessions.ts';
import type { ServiceContext } from '../services/context.ts';

/** The result of an endpoint that declares a `contentType`. */
export interface RawResponse {
  body: Buffer | string;
  status?: number;
  headers?: Record<string, string>;
  /** Sends the body as an attachment with this name. */
  fileName?: string;
}

type RouteRequest<E extends Endpoint> = ParsedEndpointInput<E> & {
  clientAddress: string;
} & (E['access'] extends 'rider' ? RiderSession : unknown);

type RouteResult<E extends Endpoint> = E extends { contentType: string }
  ? RawResponse
  : EndpointResponse<E>;

export interface Route {
  endpoint: Endpoint;
  acceptsCachedSession?: boolean;
  handleRequest(context: ServiceContext, request: object): unknown;
}

export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handleRequest: (
    context: ServiceContext,
    request: RouteRequest<E>
  ) => RouteResult<E> | Promise<RouteResult<E>>
): Route {
  return { endpoint, handleRequest };
}

/**
 * Defines a route whose result is the same for every rider. Its handler is given
 * no session, so a cached session check is enough.
 */
export function defineCityDataRoute<E extends Endpoint>(
  endpoint: E,
  handleRequest: (
    context: ServiceContext,
    request: ParsedEndpointInput<E>
  ) => Promise<RouteResult<E>>
): Route {
  return { endpoint, handleRequest, acceptsCachedSession: true };
}
