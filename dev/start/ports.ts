import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST, type Ports } from './addresses';
import { SetupError } from './SetupError';

export const DEFAULT_PORTS: Ports = { api: 4000, app: 8081, smtp: 1025, inbox: 1080 };

const PORT_VARIABLES: Record<keyof Ports, string> = {
  api: 'API_PORT',
  app: 'METRO_PORT',
  smtp: 'SMTP_PORT',
  inbox: 'INBOX_PORT',
};
const MAX_PORT = 65_535;

export function readPorts(environment: NodeJS.Dict<string>): Ports {
  function readPort(name: keyof Ports): number {
    const variable = PORT_VARIABLES[name];
    const value = environment[variable];
    const port = value ? Number(value) : DEFAULT_PORTS[name];
    if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
      throw new SetupError(`${variable} is "${value}": set it to a port from 1 to ${MAX_PORT}.`);
    }
    return port;
  }
  return {
    api: readPort('api'),
    app: readPort('app'),
    smtp: readPort('smtp'),
    inbox: readPort('inbox'),
  };
}

export async function assertPortsAreFree(ports: Ports): Promise<void> {
  for (const [name, variable] of Object.entries(PORT_VARIABLES)) {
    const port = ports[name as keyof Ports];
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
      throw new SetupError(
        `Port ${port} is not available (${error.code}): stop the program that uses it, or set ${variable} to another port.`,
      );
    });
    await once(server.close(), 'close');
  }
}
