export const LOOPBACK_HOST = '127.0.0.1';

export function buildLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
