import { findInviteToken } from '../links';

it.each([
  ['https://linden.example/invite/abc-_1', 'abc-_1'],
  ['Join us: https://linden.example/invite/abc. See you!', 'abc'],
  ['linden://confirm-email/abc', undefined],
  ['hello', undefined],
])('findInviteToken(%j) returns %j', (text, expectedToken) => {
  expect(findInviteToken(text)).toBe(expectedToken);
});
