// An axios adapter that answers the contract's endpoints from test handlers.
import type { Endpoint } from '@evenfare/shared/contract/endpoint';
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { AxiosError, type AxiosAdapter } from 'axios';

/** Throw this from a handler to answer with an error body. */
export class FakeHttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: { code: string; message: string; details?: unknown }
  ) {
    super(body.message);
  }
}

// Literal paths come first, so /rides/export.csv is not read as /rides/:id.
const ENDPOINTS_BY_PRECEDENCE = Object.values(endpoints).sort(
  (first, second) =>
    first.path.split(':').length - second.path.split(':').length
);

function parseRequest(config) {
  const [path] = config.url.replace(/^https?:\/\/[^/]+/, '').split('?');
  for (const endpoint of ENDPOINTS_BY_PRECEDENCE) {
    const pattern = endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(path);
    if (match && endpoint.method === config.method) {
      return {
        endpoint,
        params: { ...match.groups },
        query: config.params ?? {},
        headers: config.headers,
        body: config.data ? JSON.parse(config.data) : undefined,
      };
    }
  }
  throw new Error(`No endpoint matches ${config.method} ${path}`);
}

export function createFakeApi() {
  const handlers = new Map();
  const requests = [];
  let isReachable = true;

  async function runHandler(request) {
    const { endpoint } = request;
    if (!handlers.has(endpoint)) {
      const message = `No handler for ${endpoint.method} ${endpoint.path}`;
      return { status: 404, data: { code: 'not_found', message } };
    }
    try {
      const data = await handlers.get(endpoint)(request);
      return { status: endpoint.status, data };
    } catch (error) {
      if (!(error instanceof FakeHttpError)) throw error;
      return { status: error.status, data: error.body };
    }
  }

  const adapter: AxiosAdapter = async config => {
    if (!isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request = parseRequest(config);
    requests.push(request);
    const response = {
      ...(await runHandler(request)),
      statusText: '',
      headers: { date: new Date().toUTCString() },
      config,
    };
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError(
      `Request failed with status code ${response.status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      request,
      response
    );
  };

  /** `response` is a body, or a function from the request to a body. */
  function setResponse(endpoint: Endpoint, response?: unknown) {
    handlers.set(
      endpoint,
      typeof response === 'function' ? response : () => response
    );
  }

  return {
    adapter,
    setResponse,
    setError(endpoint: Endpoint, status: number, body: FakeHttpError['body']) {
      setResponse(endpoint, () => {
        throw new FakeHttpError(status, body);
      });
    },
    /** The `params`, `query`, `headers` and `body` of each call, oldest first. */
    listRequests: (endpoint: Endpoint) =>
      requests.filter(request => request.endpoint === endpoint),
    setReachable(value: boolean) {
      isReachable = value;
    },
  };
}
