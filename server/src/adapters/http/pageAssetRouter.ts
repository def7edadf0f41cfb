import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const require = createRequire(import.meta.url);

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../../public', import.meta.url));
const MAP_LIBRARY_DIRECTORY = dirname(require.resolve('maplibre-gl'));
const FONT_DIRECTORY = dirname(
  require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
);

/** Serves the font and the scripts of the pages that need no app. Their policy allows no inline script. */
export function createPageAssetRouter(): Router {
  return Router()
    .use(express.static(PUBLIC_DIRECTORY))
    .use('/fonts', express.static(FONT_DIRECTORY, { maxAge: '30d' }))
    .get(/^\/maplibre-gl\.(?:js|css)$/, express.static(MAP_LIBRARY_DIRECTORY, { maxAge: '1d' }));
}
