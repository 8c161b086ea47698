import {normalizePdfText} from '../../../functions/src/billing/invoice/normalizePdfText';

it.each([
  ['Filter\tkit', 'Filter kit'],
  ['Kitchen RO💧❤️👨‍🔧', 'Kitchen RO'],
  ['RO-फ़िल्टर', 'RO- फ़िल्टर'],
  ['RO फ़िल्टर', 'RO फ़िल्टर'],
  ['AquaPure® #5™ ₹450', 'AquaPure® #5™ ₹450'],
])('converts %j to %j', (text, expectedText) => {
  expect(normalizePdfText(text)).toBe(expectedText);
});
