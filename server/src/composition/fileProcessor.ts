import { createWorkerThread } from '../adapters/workers/workerThread';
import type { FileProcessor } from '../ports/FileProcessor';
import type { FileWorker } from './fileWorker';

const WORKER_URL = new URL('./fileWorker.ts', import.meta.url);

export function createFileProcessor(): FileProcessor & { close: () => Promise<void> } {
  const { runCall, close } = createWorkerThread<FileWorker>(WORKER_URL);
  return {
    readGpxRoute: (file) => runCall((worker) => worker.readGpxRoute(file)),
    buildLineRoute: (...input) => runCall((worker) => worker.buildLineRoute(...input)),
    renderDocument: (file) => runCall((worker) => worker.renderDocument(file)),
    close,
  };
}
