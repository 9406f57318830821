import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from './SetupError';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

export interface NodeCommand {
  /** Names the process in error messages. */
  name: string;
  nodeArguments: string[];
  directory: string;
  /** Added to the environment of this process. */
  environment: NodeJS.Dict<string>;
}

const children = new Set<ChildProcess>();
let isStopping = false;

// Covers `process.exit` and uncaught errors.
process.on('exit', () => children.forEach((child) => child.kill()));

function spawnNode({ nodeArguments, directory, environment }: NodeCommand): ChildProcess {
  const options: SpawnOptions = {
    cwd: directory,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
    // In its own process group, a child gets one signal from this process and none from Ctrl-C.
    detached: process.platform !== 'win32',
  };
  const child = spawn(process.execPath, nodeArguments, options);
  children.add(child);
  child.on('exit', () => children.delete(child));
  return child;
}

async function stopChildrenAndExit(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  const exits = [...children].map((child) => once(child, 'exit'));
  children.forEach((child) => child.kill());
  await Promise.all(exits);
  process.exit(exitCode);
}

/** Also stops when the parent exits: npm passes a signal to its shell, which does not pass it on. */
export function stopChildrenOnSignal(): void {
  const parentId = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentId) void stopChildrenAndExit(0);
  }, POLL_INTERVAL_MS).unref();

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopChildrenAndExit(0));
  }
}

export async function runToCompletion(command: NodeCommand): Promise<void> {
  const [exitCode, signal] = await once(spawnNode(command), 'exit');
  if (exitCode !== 0) throw new SetupError(`${command.name} exited with ${exitCode ?? signal}.`);
}

/** Resolves when `readyUrl` answers. If the server exits, this process and its children stop. */
export async function startServer(command: NodeCommand, readyUrl: string): Promise<void> {
  spawnNode(command).on('exit', (exitCode, signal) => {
    if (!isStopping) console.error(`${command.name} exited with ${exitCode ?? signal}.`);
    void stopChildrenAndExit(1);
  });

  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(readyUrl, { signal }).catch(() => undefined);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new SetupError(`${command.name} did not answer ${readyUrl} in ${STARTUP_TIMEOUT_MS} ms.`);
}
