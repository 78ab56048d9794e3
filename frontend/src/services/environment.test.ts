import { createEnvironment, isUrlAllowed } from './environment';

test.each([
  ['https://school.test', true, true],
  ['HTTPS://school.test', true, true],
  ['http://school.test', false, true],
  ['javascript:alert("https://")', false, false],
  ['file:///document.pdf', false, false],
  ['//school.test', false, false],
])('%s is allowed in a release: %s, in development: %s', (url, isAllowedInRelease, isAllowedInDevelopment) => {
  expect(isUrlAllowed(url, { allowsPlainHttp: false })).toBe(isAllowedInRelease);
  expect(isUrlAllowed(url, { allowsPlainHttp: true })).toBe(isAllowedInDevelopment);
});

test.each([undefined, 'http://school.test'])('a release refuses the API address %s', (apiUrl) => {
  expect(() => createEnvironment(apiUrl, { allowsPlainHttp: false })).toThrow('EXPO_PUBLIC_API_URL');
});

test('the API address loses its trailing slash', () => {
  expect(createEnvironment('https://school.test/', { allowsPlainHttp: false }).apiUrl).toBe('https://school.test');
});
