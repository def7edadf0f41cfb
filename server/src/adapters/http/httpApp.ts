import { ApiError } from '@ghatline/domain/contract/errors';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import type { Logger } from '../../ports/Logger';
import { type AppLinkSettings, createAppLinkRouter } from './appLinkRouter';
import { createBrowserAppRouter } from './browserAppRouter';
import { createErrorHandler } from './errorHandler';
import { createPageAssetRouter } from './pageAssetRouter';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

interface HttpSettings extends AppLinkSettings {
  corsOrigins: string[];
  trustedProxies: string[];
  appDirectory: string;
  appUrl: string;
}

export function createHttpApp(settings: HttpSettings, routers: Router[], logger: Logger): Express {
  const app = express();
  app.set('trust proxy', settings.trustedProxies);
  app.set('etag', false);
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          // MapLibre starts its worker from a blob, and picked photos are read from blob URLs.
          workerSrc: ["'self'", 'blob:'],
          imgSrc: ["'self'", 'data:', 'blob:'],
          connectSrc: ["'self'", 'data:', 'blob:'],
          upgradeInsecureRequests: null,
        },
      },
      // The browser app may be on another origin, and shows photos and map images from this one.
      crossOriginResourcePolicy: { policy: 'cross-origin' },
    }),
    cors({
      origin: settings.corsOrigins,
      exposedHeaders: ['Retry-After', 'Date'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
    compression(),
    ...routers,
  );
  app.get('/', (_request, response) => response.redirect(settings.appUrl));
  app.use('/.well-known', createAppLinkRouter(settings));
  app.use('/assets', createPageAssetRouter());
  app.use('/app', createBrowserAppRouter(settings.appDirectory));
  app.use((request) => {
    throw new ApiError('NOT_FOUND', `no ${request.method} endpoint matches the path`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
