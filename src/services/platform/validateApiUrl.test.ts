import { validateApiUrl } from './validateApiUrl';

it('accepts HTTPS in a release', () => {
  expect(validateApiUrl('https://api.example.com', { isRelease: true })).toBe(
    'https://api.example.com',
  );
});

it.each(['http://api.example.com', 'api.example.com'])('refuses %s in a release', (apiUrl) => {
  expect(() => validateApiUrl(apiUrl, { isRelease: true })).toThrow('must start with https://');
});

it('accepts HTTP in development', () => {
  expect(validateApiUrl('http://localhost:4000', { isRelease: false })).toBe(
    'http://localhost:4000',
  );
});

it('names the variable when it is missing', () => {
  expect(() => validateApiUrl(undefined, { isRelease: false })).toThrow('EXPO_PUBLIC_API_URL');
});
