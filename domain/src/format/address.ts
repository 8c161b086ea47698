import type {Address} from '../documents/fields';

/** Springfield 62704 */
export function formatLocality(address: Address): string {
  return `${address.city} ${address.postcode}`;
}

/** 18 Lakeview Road, Springfield 62704 */
export function formatPostalAddress(address: Address): string {
  return `${address.line}, ${formatLocality(address)}`;
}
