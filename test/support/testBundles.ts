import { readFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { PROJECT_DIRECTORY } from '@ghatline/server/composition/settings';
import { build, type Plugin } from 'esbuild';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, '.cache/test-bundles');

/** Node loads each package itself, from the `node_modules` of the workspace that imports it. */
const externalPackagesPlugin: Plugin = {
  name: 'external-packages',
  setup({ onResolve, resolve }) {
    onResolve({ filter: /^[@\w]/ }, async ({ path, kind, resolveDir, pluginData: isResolving }) => {
      if (isResolving || isBuiltin(path) || path.startsWith('@ghatline/')) return;
      const result = await resolve(path, { kind, resolveDir, pluginData: true });
      return { errors: result.errors, path: pathToFileURL(result.path).href, external: true };
    });
  },
};

/** Modules find their data files relative to their own source file. */
const sourceLocationPlugin: Plugin = {
  name: 'source-location',
  setup({ onLoad }) {
    onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const meta = JSON.stringify({ url: pathToFileURL(path), dirname: dirname(path) });
      const source = await readFile(path, 'utf8');
      return { contents: source.replaceAll('import.meta', `(${meta})`), loader: 'ts' };
    });
  },
};

/**
 * Compiles each test file with the project's modules that it imports, and returns the output paths.
 * A test process then starts in less than half the time that it needs under tsx's loader.
 */
export async function bundleTestFiles(filePaths: string[]) {
  await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: filePaths.map((filePath) => `./${filePath}`),
    outbase: '.',
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    format: 'esm',
    platform: 'node',
    conditions: [],
    sourcemap: true,
    sourcesContent: false,
    plugins: [externalPackagesPlugin, sourceLocationPlugin],
  });
  return filePaths.map((filePath) => join(OUTPUT_DIRECTORY, filePath.replace(/\.ts$/, '.js')));
}
