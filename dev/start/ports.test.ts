import { DEFAULT_PORTS, readPorts } from './ports';

describe('readPorts', () => {
  it('overrides only the port whose variable is set', () => {
    expect(readPorts({ METRO_PORT: '9000' })).toEqual({ ...DEFAULT_PORTS, app: 9000 });
  });

  it.each(['http', '0', '70000', '80.5'])('names the variable when its value is %s', (value) => {
    expect(() => readPorts({ API_PORT: value })).toThrow(`API_PORT is "${value}"`);
  });
});
