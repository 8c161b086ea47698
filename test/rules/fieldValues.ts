import {TEXT_LIMITS} from '@permea/domain';
import {TEST_ADDRESS} from '../helpers/addresses';

/** One code point each, of 1, 3 and 4 bytes in UTF-8. The emoji is 2 UTF-16 code units. */
export const SAMPLE_CHARACTERS = ['a', 'क', '💧'];

export const INVALID_ADDRESSES = [
  ['is a string', '18 Lakeview Road'],
  ['has no postcode', {line: '18 Lakeview Road', city: 'Springfield'}],
  ['has an empty postcode', {...TEST_ADDRESS, postcode: ''}],
  ['has a numeric postcode', {...TEST_ADDRESS, postcode: 62704}],
  ['exceeds the line limit', {...TEST_ADDRESS, line: 'a'.repeat(TEXT_LIMITS.addressLine + 1)}],
  ['exceeds the city limit', {...TEST_ADDRESS, city: 'a'.repeat(TEXT_LIMITS.city + 1)}],
  ['exceeds the postcode limit', {...TEST_ADDRESS, postcode: '1'.repeat(TEXT_LIMITS.postcode + 1)}],
  ['has lat above 90', {...TEST_ADDRESS, lat: 90.1, lng: 0}],
  ['has lng below -180', {...TEST_ADDRESS, lat: 0, lng: -180.1}],
  ['has a string lat', {...TEST_ADDRESS, lat: '39.78', lng: 0}],
  ['has an unknown key', {...TEST_ADDRESS, country: 'US'}],
];

export function createLongestAddress(character: string) {
  return {
    line: character.repeat(TEXT_LIMITS.addressLine),
    city: character.repeat(TEXT_LIMITS.city),
    postcode: character.repeat(TEXT_LIMITS.postcode),
    lat: -90,
    lng: 179.999,
  };
}

export function omitField(data: object, field: string) {
  return Object.fromEntries(Object.entries(data).filter(([key]) => key !== field));
}
