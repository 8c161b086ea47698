import {addressInputSchema, phoneSchema, type Address, type User} from '@permea/domain';
import * as z from 'zod';
import type {BookingDraft} from '../../store/bookingDraft';
import type {LocalAsset} from '../../store/localAssets';

export const contactSchema = z.object({address: addressInputSchema, contactPhone: phoneSchema});
export type BookingContact = z.infer<typeof contactSchema>;

const ADDRESS_TEXT_KEYS = ['line', 'city', 'postcode'] as const;

function hasSameText(first: Address, second: Address): boolean {
  return ADDRESS_TEXT_KEYS.every(key => first[key].trim() === second[key].trim());
}

/** The location pin belongs to the saved address, so an address that differs from it has none. */
export function getBookingContact(
  draft: BookingDraft,
  asset: LocalAsset,
  profile: User,
): BookingContact {
  const savedAddress = asset.address ?? profile.address;
  const {line, city, postcode} = draft.typedAddresses?.[asset.id] ?? savedAddress;
  const typedAddress = {line, city, postcode};
  return {
    address: hasSameText(typedAddress, savedAddress) ? savedAddress : typedAddress,
    contactPhone: draft.contactPhone ?? profile.phone,
  };
}
