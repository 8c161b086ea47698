import {formatGiftCardCode} from '../../../src/utils/giftCardCode';

it.each([
  ['', ''],
  ['abcd', 'ABCD'],
  ['ABCD ', 'ABCD'],
  ['ABCDe', 'ABCD E'],
  ['ABD EFGH', 'ABDE FGH'],
  [' abcd\u2013efgh\u00A02345\u200Bjkmn\n', 'ABCD EFGH 2345 JKMN'],
  ['ABCDEFGH२३४५JKMN', 'ABCD EFGH 2345 JKMN'],
  ['ABCDEFGH2345JKMN7!', 'ABCD EFGH 2345 JKMN 7!'],
])('formats %j as %j', (text, expectedText) => {
  expect(formatGiftCardCode(text)).toBe(expectedText);
});
