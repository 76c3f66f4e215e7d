// Mounts the route table. Each request is rate-limited, authenticated and
// validated from its endpoint declaration before the handler runs.
import { promisify } from 'node:util';
import type { Endpoint } from '@evenfare/shared/contract/endpoint';
import { healthEndpoints } from '@evenfare/shared/contract/health';
import { json, Router, type Request, type Response } from 'express';
import type { RawResponse, Route } from '../routes/defineRoute.ts';
import { authenticateOps } from '../services/auth/authenticateOps.ts';
import { createCachedAuthenticator } from '../services/auth/sessionCache.ts';
import { authenticateRider } from '../services/auth/sessions.ts';
import type { ServiceContext } from '../services/context.ts';
import {
  createNotFoundError,
  createUnavailableError,
} from '../services/errors.ts';
import { parseInput } from './parseInput.ts';
import { createRequestLimiter } from './rateLimit.ts';

// Any content type is parsed as JSON: skipping a mislabelled body would
// silently drop optional fields such as maxFeeCents.
const readJsonBody = promisify(json({ limit: 1_000_000, type: () => true }));

function getBearerToken(request: Request): string {
  return /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function parseRequest(endpoint: Endpoint, request: Request) {
  const params = endpoint.params?.safeParse(request.params);
  if (params?.success === false) {
    throw createNotFoundError('item');
  }
  return {
    params: params?.data,
    query: endpoint.query && parseInput(endpoint.query, request.query),
    headers: endpoint.headers && parseInput(endpoint.headers, request.headers),
    body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
  };
}

function sendResult(
  endpoint: Endpoint,
  response: Response,
  result: unknown
): void {
  if (endpoint.contentType) {
    const { body, status, headers, fileName } = result as RawResponse;
    if (fileName) {
      response.attachment(fileName);
    }
    response
      .status(status ?? endpoint.status)
      .type(endpoint.contentType)
      .set(headers ?? {})
      .send(body);
  } else if (endpoint.response) {
    response.status(endpoint.status).json(result);
  } else {
    response.status(endpoint.status).end();
  }
}

export function createApiRouter(
  context: ServiceContext,
  routes: Route[]
): Router {
  const { limits } = context.settings;
  const limitAddress = createRequestLimiter(limits.requestsPerMinutePerAddress);
  const limitRider = createRequestLimiter(limits.requestsPerMinutePerRider);
  const authenticateFromCache = createCachedAuthenticator(context);

  async function authorizeRequest(
    { endpoint, acceptsCachedSession }: Route,
    token: string,
    clientAddress: string
  ) {
    if (endpoint.access === 'ops') {
      authenticateOps(context, token);
      return null;
    }
    await limitAddress(clientAddress);
    if (endpoint.access === 'public') {
      return null;
    }
    const session = acceptsCachedSession
      ? await authenticateFromCache(token)
      : await authenticateRider(context, token);
    await limitRider(session.userId);
    return session;
  }

  const router = Router();
  for (const route of routes) {
    const { endpoint } = route;
    router[endpoint.method](endpoint.path, async (request, response) => {
      if (
        !context.changeFeed.isDatabaseReachable &&
        endpoint !== healthEndpoints.checkLiveness
      ) {
        throw createUnavailableError();
      }
      const clientAddress = request.ip ?? '';
      const session = await authorizeRequest(
        route,
        getBearerToken(request),
        clientAddress
      );
      await readJsonBody(request, response);
      const input = parseRequest(endpoint, request);
      const result = await route.handleRequest(context, {
        ...input,
        ...session,
        clientAddress,
      });
      sendResult(endpoint, response, result);
    });
  }
  return router;
}
