import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_DIRECTORY, stopChildrenOnSignal } from '../start/processes';
import { exitWithError, SetupError } from '../start/SetupError';
import { exportBundles } from './exportBundles';
import { findBundleLeaks } from './findBundleLeaks';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/native');

async function checkBundles(): Promise<void> {
  stopChildrenOnSignal();
  const bundles = await exportBundles(OUTPUT_DIRECTORY, ['--no-bytecode', '--source-maps']);
  for (const { platform, bundlePath } of bundles) {
    const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    const leaks = findBundleLeaks(await readFile(bundlePath, 'utf8'), sources);
    if (leaks.length > 0) {
      throw new SetupError(`The ${platform} bundle must not contain: ${leaks.join(', ')}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/, and no demo login`);
  }
}

checkBundles().catch(exitWithError);
