// Calls an endpoint of the contract. Every response also updates the server
// clock, the connectivity state and the session.
import {
  buildEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@evenfare/shared/contract/endpoint';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import {
  reportConnectionFailure,
  setReachability,
} from '../../stores/connectivityStore.ts';
import {
  expireSession,
  getSessionToken,
  markCurrentUserBlocked,
} from '../../stores/sessionStore.ts';
import { synchronizeClock } from '../serverClock.ts';
import {
  createConnectionError,
  createSessionEndedError,
  parseErrorBody,
} from './apiErrors.ts';
import { httpClient, type UrlInput } from './httpClient.ts';

interface CallOptions {
  signal?: AxiosRequestConfig['signal'];
  /** Defaults to the token of the current session. */
  sessionToken?: string;
}

interface RequestInput extends UrlInput, CallOptions {
  headers?: Record<string, string>;
  body?: unknown;
}

/** `input` is optional for an endpoint that takes none. */
type CallArguments<E extends Endpoint> = keyof EndpointInput<E> extends never
  ? [input?: CallOptions]
  : [input: EndpointInput<E> & CallOptions];

async function sendRequest(
  config: AxiosRequestConfig
): Promise<AxiosResponse<unknown>> {
  const sentAtMs = Date.now();
  const response = await httpClient.request<unknown>(config).catch(error => {
    if (axios.isCancel(error)) throw error;
    reportConnectionFailure();
    throw createConnectionError();
  });

  // A 5xx may come from a proxy in front of a server that is down.
  if (response.status >= 500) {
    reportConnectionFailure();
  } else {
    setReachability('online');
    const dateHeader: unknown = response.headers.date;
    if (typeof dateHeader === 'string') synchronizeClock(dateHeader, sentAtMs);
  }
  return response;
}

/** Rejects with an `ApiError`. It never retries; the query client retries reads. */
export function callApi<E extends Endpoint>(
  endpoint: E,
  ...input: CallArguments<E>
): Promise<EndpointResponse<E>>;
export async function callApi(
  endpoint: Endpoint,
  input: RequestInput = {}
): Promise<unknown> {
  const { sessionToken = getSessionToken() } = input;
  const token = endpoint.access === 'rider' ? sessionToken : null;
  const response = await sendRequest({
    method: endpoint.method,
    url: buildEndpointPath(endpoint, input.params),
    params: input.query,
    headers: {
      ...input.headers,
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    data: input.body,
    signal: input.signal,
  });

  // A response to a previous session must neither end nor fill the current one.
  const isCurrentSession = sessionToken === getSessionToken();
  if (token && !isCurrentSession && !input.sessionToken) {
    throw createSessionEndedError();
  }
  if (response.status < 300) return response.data;

  const error = parseErrorBody(response.data);
  if (isCurrentSession && response.status === 401) expireSession();
  if (isCurrentSession && error.code === 'blocked') markCurrentUserBlocked();
  throw error;
}
