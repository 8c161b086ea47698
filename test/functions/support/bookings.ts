import {generateDocumentId, seedAsset, seedSlot, TEST_ADDRESS} from '../../helpers/seed';

/** Returns the input of `createBooking`, seeding an asset and a slot unless `fields` names them. */
export async function createBookingInput({userId}, fields = {}) {
  return {
    requestId: generateDocumentId(),
    assetId: fields.assetId ?? (await seedAsset({userId})).id,
    slotId: fields.slotId ?? (await seedSlot()).id,
    serviceType: 'maintenance',
    address: TEST_ADDRESS,
    contactPhone: '+12175550142',
    ...fields,
  };
}
