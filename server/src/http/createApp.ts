import { getConnInfo } from '@hono/node-server/conninfo';
import { type Context, Hono } from 'hono';
import { routePath } from 'hono/route';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { rateLimiter } from 'hono-rate-limiter';

import { getClientKey } from './getClientKey';
import { serializePlaces } from './serializePlaces';
import type { Coordinate } from '../../../src/lib/geo';
import {
  nearQuerySchema,
  regionQuerySchema,
  SEARCH_CACHE_TTL_MS,
  SEARCH_PATHS,
} from '../../../src/lib/placeSearch/contract';
import type { StoredPlace } from '../placesFile';
import { createPlaceIndex } from '../search/createPlaceIndex';
import { formatIssues } from '../validation';

const RATE_LIMIT_WINDOW_SECONDS = 60;

export interface AppOptions {
  places: StoredPlace[];
  rateLimitPerMinute: number;
  trustedProxyCount: number;
  /** Entries hold no coordinates, search text or client address. */
  writeLog: (entry: Record<string, unknown>) => void;
}

export function createApp(options: AppOptions): Hono {
  const { places, rateLimitPerMinute, trustedProxyCount, writeLog } = options;
  const placeIndex = createPlaceIndex(places);
  const app = new Hono();

  // Registered before the middleware, so that probes are neither logged nor limited.
  app.get('/health', (context) =>
    context.json({ status: 'ok', placeCount: places.length }, 200, { 'Cache-Control': 'no-store' }),
  );

  app.use(async (context, next) => {
    const startTime = performance.now();
    await next();
    writeLog({
      event: 'request',
      // The registered pattern, because an unknown path can hold anything.
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
    });
  });

  app.use(
    rateLimiter({
      windowMs: RATE_LIMIT_WINDOW_SECONDS * 1000,
      limit: rateLimitPerMinute,
      // A shared cache would serve one client's RateLimit headers to the others.
      standardHeaders: false,
      keyGenerator: (context) =>
        getClientKey(
          getConnInfo(context).remote.address ?? '',
          context.req.header('X-Forwarded-For'),
          trustedProxyCount,
        ),
      handler: (context) => {
        context.header('Retry-After', String(RATE_LIMIT_WINDOW_SECONDS));
        return sendError(context, 429, `Exceeded ${rateLimitPerMinute} requests per minute`);
      },
    }),
  );

  app.get(SEARCH_PATHS.near, (context) => {
    const { data: query, error } = nearQuerySchema.safeParse(context.req.query());
    if (error) return sendError(context, 400, formatIssues(error.issues));
    return createPlacesResponse(placeIndex.searchNear(query), query);
  });

  app.get(SEARCH_PATHS.region, (context) => {
    const { data: query, error } = regionQuerySchema.safeParse(context.req.query());
    if (error) return sendError(context, 400, formatIssues(error.issues));
    return createPlacesResponse(placeIndex.searchRegion(query));
  });

  app.notFound((context) => sendError(context, 404, 'Unknown route'));

  app.onError((error, context) => {
    // The message is omitted because it can quote the request.
    writeLog({ event: 'error', name: error.name, frames: error.stack?.match(/(?<=^ +)at .*/gm) });
    return sendError(context, 500, 'Internal server error');
  });

  return app;
}

/** Bypasses context.body(), which builds a Headers object for every response. */
function createPlacesResponse(places: StoredPlace[], origin?: Coordinate): Response {
  return new Response(serializePlaces(places, origin), {
    headers: {
      'Content-Type': 'application/json; charset=utf-8',
      'Cache-Control': `public, max-age=${SEARCH_CACHE_TTL_MS / 1000}`,
    },
  });
}

function sendError(context: Context, status: ContentfulStatusCode, error: string): Response {
  return context.json({ error }, status, { 'Cache-Control': 'no-store' });
}
