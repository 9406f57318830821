import { DEMO_LOGIN } from '../demo/demoLogin';
import { findBundleLeaks } from './findBundleLeaks';

const appSources = ['/index.ts', '/src/App.tsx', '/node_modules/some-package/dev/index.js'];

describe('findBundleLeaks', () => {
  it('accepts a bundle of the app and its packages', () => {
    expect(findBundleLeaks('run()', appSources)).toEqual([]);
  });

  it('reports a module from dev/', () => {
    const sources = [...appSources, '/dev/preview/index.tsx'];
    expect(findBundleLeaks('run()', sources)).toEqual(['/dev/preview/index.tsx']);
  });

  it('reports the demo password', () => {
    const code = `logIn("${DEMO_LOGIN.password}")`;
    expect(findBundleLeaks(code, appSources)).toEqual([DEMO_LOGIN.password]);
  });

  it('throws when the source paths have another form', () => {
    expect(() => findBundleLeaks('run()', ['src/App.tsx'])).toThrow('/src/App.tsx');
  });
});
