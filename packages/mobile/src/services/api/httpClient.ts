// The app's only axios instance.
import {
  buildEndpointPath,
  type Endpoint,
} from '@evenfare/shared/contract/endpoint';
import axios from 'axios';
import type { AppPorts } from '../../ports/appPorts.ts';

const REQUEST_TIMEOUT_MS = 10_000;

export interface UrlInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | undefined>;
}

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // callApi interprets the status, so a rejection always means "no response".
  validateStatus: () => true,
});

export function configureHttpClient(ports: AppPorts): void {
  httpClient.defaults.baseURL = ports.apiBaseUrl;
  httpClient.defaults.adapter = ports.httpAdapter;
}

/** The absolute URL of `endpoint`, for downloads that do not use axios. */
export function buildApiUrl(endpoint: Endpoint, input: UrlInput = {}): string {
  return httpClient.getUri({
    url: buildEndpointPath(endpoint, input.params),
    params: input.query,
  });
}
