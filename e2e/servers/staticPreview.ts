import express from 'express';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { LOOPBACK_HOST } from '../../dev/start/addresses';
import { buildExpoCommand, PREVIEW_PUBLIC_DIRECTORY } from '../../dev/start/expo';
import { PROJECT_DIRECTORY, runToCompletion } from '../../dev/start/processes';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/preview');
const BUNDLE_FILE_NAME = 'index.js';

/** Builds the preview entry as a release is built: minified, and without development checks. */
export async function buildStaticPreview(apiUrl: string): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const expoArguments = [
    'export:embed',
    '--entry-file=dev/preview/index.tsx',
    '--platform=web',
    '--dev=false',
    `--bundle-output=${path.join(OUTPUT_DIRECTORY, BUNDLE_FILE_NAME)}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ];
  await runToCompletion(buildExpoCommand(expoArguments, { EXPO_PUBLIC_API_URL: apiUrl }));
}

/** Serves the bundle at Metro's path for it, so that the same app.html loads either build. */
export async function serveStaticPreview(port: number): Promise<void> {
  const server = express()
    .get('/dev/preview/index.bundle', (_, response) =>
      response.sendFile(BUNDLE_FILE_NAME, { root: OUTPUT_DIRECTORY }),
    )
    .use(express.static(path.join(PROJECT_DIRECTORY, PREVIEW_PUBLIC_DIRECTORY)))
    .use(express.static(OUTPUT_DIRECTORY));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
}
