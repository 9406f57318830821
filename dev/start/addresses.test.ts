import { buildAddresses, findLanHost } from './addresses';

const ports = { api: 4000, app: 8081, smtp: 1025, inbox: 1080 };

describe('buildAddresses', () => {
  it('keeps the API on loopback by default', () => {
    expect(buildAddresses(ports)).toMatchObject({
      apiListenHost: '127.0.0.1',
      apiUrl: 'http://127.0.0.1:4000',
      phoneUrl: undefined,
    });
  });

  it('gives a phone the LAN address of Metro and the API', () => {
    expect(buildAddresses(ports, '192.168.1.20')).toMatchObject({
      apiListenHost: '0.0.0.0',
      apiUrl: 'http://192.168.1.20:4000',
      phoneUrl: 'exp://192.168.1.20:8081',
    });
  });

  it('keeps the inbox on loopback when serving a phone', () => {
    expect(buildAddresses(ports, '192.168.1.20').inboxUrl).toBe('http://127.0.0.1:1080');
  });

  it('allows the preview origin under each name of the host', () => {
    expect(buildAddresses(ports, '192.168.1.20').corsOrigins).toEqual([
      'http://127.0.0.1:8081',
      'http://localhost:8081',
      'http://192.168.1.20:8081',
    ]);
  });
});

describe('findLanHost', () => {
  it('prefers the home network to a container bridge', () => {
    const interfaces = {
      docker0: [{ address: '172.17.0.1' }],
      wlan0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }],
    };
    expect(findLanHost(interfaces)).toBe('192.168.1.20');
  });

  it('names LAN_HOST when no interface has a private address', () => {
    expect(() => findLanHost({ lo: [{ address: '127.0.0.1' }] })).toThrow('LAN_HOST');
  });
});
