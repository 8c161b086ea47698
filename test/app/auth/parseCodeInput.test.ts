import {parseCodeInput} from '../../../src/screens/auth/parseCodeInput';

it.each([
  '123456',
  '123 456',
  ' 123\u2011456\n',
  '१२३४५६',
  '123456 is your Permea sign-in code',
  'Your Permea sign-in code is 123456.\n\nIt works once, for 10 minutes.',
  '10:42 123456 is your code',
  'Your 6-digit code is 123 456.',
])('finds the code in the pasted text %j', text => {
  expect(parseCodeInput(text, '')).toBe('123456');
});

it.each([
  ['appends a typed digit', '12', '123', '123'],
  ['removes a deleted digit', '123456', '12345', '12345'],
  ['ignores a letter', '12', '12a', '12'],
  ['ignores a seventh digit', '123456', '1234567', '123456'],
  ['replaces a partial code with a pasted one', '98', '98123 456', '123456'],
  ['replaces a complete code with a pasted one', '987654', '987654123456', '123456'],
  ['accepts an autofilled code that starts with the typed digits', '12', '123456', '123456'],
])('%s', (_, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
