import express, { Router } from 'express';

/** Expo puts a content hash in the name of every script, style sheet and asset. */
const HASHED_FILE_PATTERN = /[0-9a-f]{32}[^/]*$/;

/** Serves the exported browser app. Any path that is not a file is one of the app's routes. */
export function createBrowserAppRouter(appDirectory: string): Router {
  return Router()
    .use(
      express.static(appDirectory, {
        setHeaders(response, filePath) {
          if (!HASHED_FILE_PATTERN.test(filePath)) return;
          response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
        },
      }),
    )
    .get(/^[^.]*$/, (_request, response) =>
      // After a rollback the page is older than a browser's copy, whose scripts no longer exist.
      response.sendFile('index.html', { root: appDirectory, lastModified: false }),
    );
}
