import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { buildExpoCommand } from '../start/expo';
import { PROJECT_DIRECTORY, runToCompletion, stopChildrenOnSignal } from '../start/processes';
import { exitWithError, SetupError } from '../start/SetupError';
import { findBundleLeaks } from './findBundleLeaks';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/native');

/** Metro caches the inlined API address, so this export must not share a release's cache. */
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/check-bundles');

function readOutputFile(relativePath: string): Promise<string> {
  return readFile(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8');
}

async function exportBundles(): Promise<void> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const expoArguments = [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--no-bytecode',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ];
  const environment = { EXPO_PUBLIC_API_URL: 'https://api.example.com', TMPDIR: CACHE_DIRECTORY };
  await runToCompletion(buildExpoCommand(expoArguments, environment));
}

async function checkBundles(): Promise<void> {
  stopChildrenOnSignal();
  await exportBundles();
  const { fileMetadata } = JSON.parse(await readOutputFile('metadata.json'));
  for (const platform of PLATFORMS) {
    const bundlePath: string = fileMetadata[platform].bundle;
    const { sources } = JSON.parse(await readOutputFile(`${bundlePath}.map`));
    const leaks = findBundleLeaks(await readOutputFile(bundlePath), sources);
    if (leaks.length > 0) {
      throw new SetupError(`The ${platform} bundle must not contain: ${leaks.join(', ')}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/, and no demo login`);
  }
}

checkBundles().catch(exitWithError);
