import { buildLoopbackUrl } from './addresses';
import { PROJECT_DIRECTORY, startServer, type NodeCommand } from './processes';

export const PREVIEW_PUBLIC_DIRECTORY = 'dev/preview/public';

export function buildExpoCommand(
  expoArguments: string[],
  environment: NodeJS.Dict<string>,
): NodeCommand {
  return {
    name: `expo ${expoArguments[0]}`,
    // With IPv4 first, `--localhost` listens on 127.0.0.1 rather than ::1.
    nodeArguments: [
      '--dns-result-order=ipv4first',
      require.resolve('expo/bin/cli'),
      ...expoArguments,
    ],
    directory: PROJECT_DIRECTORY,
    environment: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  };
}

/** One Metro serves the phone entry and the preview entry. */
export function startMetro(port: number, apiUrl: string, lanHost?: string): Promise<void> {
  const command = buildExpoCommand(
    ['start', lanHost ? '--lan' : '--localhost', '--port', String(port)],
    {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_FOLDER: PREVIEW_PUBLIC_DIRECTORY,
      // Turns off the prompts and the LAN discovery broadcast.
      EXPO_UNSTABLE_HEADLESS: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
    },
  );
  return startServer(command, `${buildLoopbackUrl(port)}/status`);
}
