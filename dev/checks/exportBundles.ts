import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { buildExpoCommand } from '../start/expo';
import { PROJECT_DIRECTORY, runToCompletion } from '../start/processes';

const PLATFORMS = ['ios', 'android'];

/** Metro caches the inlined API address, so this export must not share a release's cache. */
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/check-bundles');

export interface ExportedBundle {
  platform: string;
  bundlePath: string;
  assetPaths: string[];
}

/** Runs `expo export` for each phone platform and returns the absolute paths of its files. */
export async function exportBundles(
  outputDirectory: string,
  extraArguments: string[] = [],
): Promise<ExportedBundle[]> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const expoArguments = [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--output-dir=${outputDirectory}`,
    ...extraArguments,
  ];
  const environment = { EXPO_PUBLIC_API_URL: 'https://api.example.com', TMPDIR: CACHE_DIRECTORY };
  await runToCompletion(buildExpoCommand(expoArguments, environment));

  const metadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return PLATFORMS.map((platform) => {
    const files: { bundle: string; assets: { path: string }[] } = metadata.fileMetadata[platform];
    return {
      platform,
      bundlePath: path.join(outputDirectory, files.bundle),
      assetPaths: files.assets.map((asset) => path.join(outputDirectory, asset.path)),
    };
  });
}
