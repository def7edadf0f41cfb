import { gzipSync } from 'node:zlib';
import {
  type Endpoint,
  type FileOutput,
  fileOutputSchema,
} from '@ghatline/domain/contract/endpoint';
import { type EndpointName, endpoints } from '@ghatline/domain/contract/endpoints';
import { type RequestHandler, type Response, Router } from 'express';
import { z } from 'zod';
import type { Authenticator } from '../../core/auth/authenticator';
import type { Dependencies } from '../../core/common/Dependencies';
import { useCases } from '../../core/features';
import { createInputReader } from './requestInput';

type UntypedUseCase = (dependencies: Dependencies, input: unknown, caller: object) => unknown;

const BEARER_TOKEN_PATTERN = /^Bearer (\S+)$/i;
const MIN_GZIP_LENGTH = 1024;
/** The items of a list are short, so a 4 KB window finds their repeats and is cheaper to set up. */
const GZIP_OPTIONS = { level: 1, windowBits: 12, memLevel: 5, chunkSize: 4000 };

/**
 * Compresses in place and at the fastest level. The stream of the `compression` middleware, which
 * skips an encoded response, adds about a quarter to the server's CPU time for a ride detail.
 */
function sendJson(response: Response, value: unknown): void {
  const json = JSON.stringify(value);
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Cache-Control', 'no-store');
  if (json.length >= MIN_GZIP_LENGTH && response.req.acceptsEncodings('gzip')) {
    response.setHeader('Content-Encoding', 'gzip').end(gzipSync(json, GZIP_OPTIONS));
  } else {
    response.end(json);
  }
}

function sendFile(response: Response, file: FileOutput): void {
  if (file.fileName) response.attachment(file.fileName);
  response
    .status(file.status ?? 200)
    .set({ 'Content-Type': file.contentType, 'Cache-Control': 'no-store', ...file.headers })
    .send(file.content);
}

function createHandler(
  name: EndpointName,
  dependencies: Dependencies,
  authenticateToken: Authenticator,
): RequestHandler {
  const endpoint: Endpoint = endpoints[name];
  const runUseCase = useCases[name] as UntypedUseCase;
  const readInput = createInputReader(endpoint);
  const outputSchema = z.compile(endpoint.output);

  return async (request, response) => {
    const startMs = performance.now();
    // The URL is not logged: it can hold an invite code, an SOS token or a position.
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startMs);
      const status = response.statusCode;
      dependencies.logger.info({ endpoint: name, status, durationMs }, 'request completed');
    });

    const token = BEARER_TOKEN_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    const session = endpoint.isPublic ? {} : await authenticateToken(token);
    const input = await readInput(request, response);
    const output = await runUseCase(dependencies, input, { ...session, ipAddress: request.ip });

    if (endpoint.output === fileOutputSchema) sendFile(response, output as FileOutput);
    else sendJson(response, outputSchema.parse(output));
  };
}

function getFirstSegment(path: string): string | undefined {
  return path.split('/', 2)[1]?.toLowerCase();
}

/** Mounts the use case of every declared endpoint. */
export function createEndpointRouter(
  dependencies: Dependencies,
  authenticateToken: Authenticator,
): Router {
  // A router tries its routes one by one, so each first path segment has a router of its own.
  const routersBySegment = new Map<string | undefined, Router>();
  for (const name of Object.keys(endpoints) as EndpointName[]) {
    const { method, path } = endpoints[name];
    const routerMethod = method.toLowerCase() as Lowercase<Endpoint['method']>;
    const router = routersBySegment.get(getFirstSegment(path)) ?? Router();
    routersBySegment.set(getFirstSegment(path), router);
    router[routerMethod](path, createHandler(name, dependencies, authenticateToken));
  }
  return Router().use((request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.path));
    if (router) router(request, response, next);
    else next();
  });
}
