import { parseSignInCode } from './signInCode';

it.each([
  ['123 456', '', '123456'],
  ['123-456\n', '', '123456'],
  ['123456 is your Pinfold sign-in code. It works for 10 minutes.', '', '123456'],
  ['１２３４５６', '', '123456'],
  ['١٢٣۴۵۶', '', '123456'],
  ['12345', '123456', '12345'],
  ['1234567', '123456', '7'],
  ['99123 456', '99', '123456'],
  ['12a', '12', '12'],
])('reads %j after "%s" as "%s"', (text, previousCode, expectedCode) => {
  expect(parseSignInCode(text, previousCode)).toBe(expectedCode);
});
