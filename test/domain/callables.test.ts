import {callableSchemas} from '@permea/domain';
import {TEST_ADDRESS} from '../helpers/addresses';

const VALID_INPUTS = {
  requestCode: {email: 'customer@example.com'},
  verifyCode: {email: 'customer@example.com', code: '048291'},
  createBooking: {
    requestId: 'request-1',
    assetId: 'asset-1',
    serviceType: 'repair',
    slotId: 'slot-1',
    address: TEST_ADDRESS,
    contactPhone: '+12175550142',
  },
  rescheduleBooking: {requestId: 'request-1', slotId: 'slot-2'},
  cancelBooking: {requestId: 'request-1', cancelReason: 'Away that day'},
  claimGiftCard: {code: 'ABCDEFGH2345JKMN'},
  applyGiftCard: {redemptionId: 'redemption-1', billId: 'bill-1', giftCardId: 'card-1'},
  getInvoicePdf: {billId: 'bill-1'},
  getCalendarEvent: {requestId: 'request-1'},
  getBillsCsv: {year: 2027},
  registerPushToken: {pushToken: 'token-1'},
  unregisterPushToken: {pushToken: 'token-1'},
};

describe.each(Object.entries(VALID_INPUTS))('the input of %s', (name, input) => {
  const schema = callableSchemas[name].input;

  it('strips a caller-supplied userId', () => {
    expect(schema.parse({...input, userId: 'user-2'})).toEqual(input);
  });

  it.each(Object.keys(input))('rejects an empty %s', field => {
    expect(schema.safeParse({...input, [field]: ''}).error?.issues[0].path).toEqual([field]);
  });
});

it('accepts a null description, which is how the callable protocol encodes undefined', () => {
  const input = {...VALID_INPUTS.createBooking, description: null};

  expect(callableSchemas.createBooking.input.parse(input)).toEqual(VALID_INPUTS.createBooking);
});

it.each([1999, 3000, 2027.5])('rejects year %d in getBillsCsv', year => {
  expect(callableSchemas.getBillsCsv.input.safeParse({year}).success).toBe(false);
});

it.each([undefined, null, {}])('parses the payload %j of a callable without input', payload => {
  expect(callableSchemas.requestAccountDeletion.input.parse(payload)).toBeUndefined();
});
