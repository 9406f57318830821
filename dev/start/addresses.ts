import type { NetworkInterfaceInfo } from 'node:os';
import { SetupError } from './SetupError';

export const LOOPBACK_HOST = '127.0.0.1';
const ALL_INTERFACES_HOST = '0.0.0.0';

/** Home networks first: container bridges and VPNs mostly use the later ranges. */
const PRIVATE_RANGE_PATTERNS = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

export interface Ports {
  api: number;
  app: number;
  smtp: number;
  inbox: number;
}

export interface Addresses {
  apiListenHost: string;
  /** The API address that is compiled into the app. */
  apiUrl: string;
  previewUrl: string;
  inboxUrl: string;
  corsOrigins: string[];
  /** The address that Expo Go opens. Absent on loopback. */
  phoneUrl?: string;
}

export function buildLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function findLanHost(
  interfaces: NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address'>[]>,
): string {
  const addresses = Object.values(interfaces).flatMap((entries = []) =>
    entries.map((entry) => entry.address),
  );
  const [lanHost] = PRIVATE_RANGE_PATTERNS.flatMap((pattern) =>
    addresses.filter((address) => pattern.test(address)),
  );
  if (!lanHost) {
    throw new SetupError("No private IPv4 address found: join the phone's Wi-Fi or set LAN_HOST.");
  }
  return lanHost;
}

/** Without `lanHost`, every address is on loopback. The inbox always is. */
export function buildAddresses(ports: Ports, lanHost?: string): Addresses {
  const previewHosts = [LOOPBACK_HOST, 'localhost', ...(lanHost ? [lanHost] : [])];
  return {
    apiListenHost: lanHost ? ALL_INTERFACES_HOST : LOOPBACK_HOST,
    apiUrl: `http://${lanHost ?? LOOPBACK_HOST}:${ports.api}`,
    previewUrl: buildLoopbackUrl(ports.app),
    inboxUrl: buildLoopbackUrl(ports.inbox),
    corsOrigins: previewHosts.map((host) => `http://${host}:${ports.app}`),
    phoneUrl: lanHost && `exp://${lanHost}:${ports.app}`,
  };
}
