import { type MessagePort, parentPort } from 'node:worker_threads';
import type { Route, Waypoint } from '@ghatline/domain/maps/routeSchemas';
import { loadGeography } from '../adapters/geography/geography';
import { parseGpx } from '../adapters/gpx/gpxParser';
import { renderDocument } from '../adapters/pdfium/documentRenderer';
import { openRpcChannel } from '../adapters/workers/rpcChannel';
import { buildLineRoute } from '../core/maps/routes/buildRoute';
import { selectGpxRoute } from '../core/maps/routes/gpxLine';
import type { GpxRoute } from '../ports/FileProcessor';
import type { Geography } from '../ports/Geography';

let geography: Geography | undefined;

const functions = {
  readGpxRoute: (file: Uint8Array): GpxRoute => selectGpxRoute(parseGpx(file)),
  buildLineRoute: (routePolyline: string, waypoints: Waypoint[]): Route =>
    buildLineRoute((geography ??= loadGeography()), routePolyline, waypoints),
  renderDocument,
};

export type FileWorker = typeof functions;

openRpcChannel(parentPort as MessagePort, functions);
