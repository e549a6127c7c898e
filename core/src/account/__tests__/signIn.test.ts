import { emailField, extractSignInCode } from '../signIn';

it('trims and lower-cases an address', () => {
  expect(emailField.validateSync('  Name@Example.COM ')).toBe('name@example.com');
});

it.each([
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
  'Name <a@example.com>',
  'a@localhost',
  '',
])('refuses the address %j', (address) => {
  expect(emailField.isValidSync(address)).toBe(false);
});

it.each([
  '12345678',
  ' 1234 5678 ',
  '1234-5678',
  'Your Midpath code is 12345678\n\nIt works once, for the next 10 minutes.',
])('finds the code in %j', (text) => {
  expect(extractSignInCode(text)).toBe('12345678');
});
