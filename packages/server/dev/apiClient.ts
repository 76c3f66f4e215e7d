// A typed HTTP client for the simulated fleet, the benchmarks and browser tests.
import {
  buildEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@evenfare/shared/contract/endpoint';
import { ApiError, type ErrorBody } from '@evenfare/shared/contract/errors';

const REQUEST_TIMEOUT_MS = 30_000;

interface RequestParts {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | undefined>;
  headers?: Record<string, string>;
  body?: unknown;
}

export type ApiClient = <E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>
) => Promise<EndpointResponse<E>>;

/** The part of `fetch` that the client needs. */
export type Transport = (
  url: URL,
  request: { method: string; headers: Record<string, string>; body?: string }
) => Promise<Pick<Response, 'ok' | 'text'>>;

const fetchWithTimeout: Transport = (url, request) =>
  fetch(url, { ...request, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });

/** The client throws ApiError for an error response. `token` is a session token or the ops key. */
export function createApiClient(
  baseUrl: string,
  token = '',
  sendRequest = fetchWithTimeout
): ApiClient {
  return async <E extends Endpoint>(endpoint: E, input: EndpointInput<E>) => {
    const { params, query = {}, headers, body } = input as RequestParts;
    const url = new URL(buildEndpointPath(endpoint, params), baseUrl);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) {
        url.searchParams.set(name, String(value));
      }
    }

    const response = await sendRequest(url, {
      method: endpoint.method.toUpperCase(),
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      const { code, message, details } = JSON.parse(text) as ErrorBody;
      throw new ApiError(code, message, details);
    }
    return (
      endpoint.response ? JSON.parse(text) : undefined
    ) as EndpointResponse<E>;
  };
}
