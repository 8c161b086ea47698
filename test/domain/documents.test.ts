import {
  articleSchema,
  assetSchema,
  billSchema,
  currencySchema,
  giftCardSchema,
  notificationSchema,
  providerSchema,
  serviceRequestSchema,
  slotSchema,
  statusEventSchema,
  timestampSchema,
  userSchema,
} from '@permea/domain';
import {TEST_ADDRESS} from '../helpers/addresses';
import {ASSET, BILL, GIFT_CARD} from './fixtures';

const TIMESTAMP = {toMillis: () => 1_799_000_000_000};

// Each document has only its required fields.
const DOCUMENT_TYPES = {
  user: {
    schema: userSchema,
    document: {
      id: 'user-1',
      authId: 'user-1',
      fullName: 'Asha Rao',
      email: 'customer@example.com',
      phone: '+12175550142',
      address: TEST_ADDRESS,
      notifyAppointments: true,
      notifyStatus: true,
      createdAt: TIMESTAMP,
    },
    optionalFields: ['language', 'deletionRequestedAt'],
    invalidFields: {language: 'fr', notifyStatus: 'yes'},
  },
  asset: {
    schema: assetSchema,
    document: {...ASSET, createdAt: TIMESTAMP},
    optionalFields: [
      'brand',
      'model',
      'serialNumber',
      'installDate',
      'locationNote',
      'address',
      'serviceIntervalMonths',
      'lastServiceAt',
      'lastMaintenanceAt',
      'latestRequestId',
    ],
    invalidFields: {type: 'boiler', installDate: '16/06/2024', serviceIntervalMonths: 0},
  },
  request: {
    schema: serviceRequestSchema,
    document: {
      id: 'request-1',
      reference: 'SR-24117',
      userId: 'user-1',
      assetId: 'asset-1',
      serviceType: 'repair',
      slotStart: TIMESTAMP,
      slotEnd: TIMESTAMP,
      address: TEST_ADDRESS,
      contactPhone: '+12175550142',
      status: 'requested',
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
    },
    optionalFields: [
      'description',
      'slotId',
      'assetNickname',
      'assetType',
      'technicianName',
      'cancelReason',
    ],
    invalidFields: {status: 'on_hold', serviceType: 'cleaning', slotStart: '2027-01-12'},
  },
  statusEvent: {
    schema: statusEventSchema,
    document: {
      id: 'event-1',
      requestId: 'request-1',
      status: 'confirmed',
      at: TIMESTAMP,
      by: 'service_team',
    },
    optionalFields: ['note'],
    invalidFields: {by: 'technician'},
  },
  slot: {
    schema: slotSchema,
    document: {id: 'slot-1', start: TIMESTAMP, end: TIMESTAMP, capacity: 3, booked: 0},
    optionalFields: [],
    invalidFields: {capacity: 1.5, booked: '1'},
  },
  bill: {
    schema: billSchema,
    document: {...BILL, issuedAt: TIMESTAMP},
    optionalFields: ['invoiceUrl', 'invoiceNumber'],
    invalidFields: {status: 'draft', currency: '$', serviceCharge: NaN, taxRate: Infinity},
  },
  giftCard: {
    schema: giftCardSchema,
    document: GIFT_CARD,
    optionalFields: ['userId'],
    invalidFields: {balance: '50', expiresAt: '2027-02-30'},
  },
  article: {
    schema: articleSchema,
    document: {
      id: 'article-1',
      section: 'faq',
      title: 'Booking',
      body: '<p>Text</p>',
      updatedAt: TIMESTAMP,
    },
    optionalFields: ['assetType'],
    invalidFields: {section: 'news'},
  },
  notification: {
    schema: notificationSchema,
    document: {
      id: 'notification-1',
      userId: 'user-1',
      kind: 'reminder',
      title: 'Visit tomorrow',
      body: 'Kitchen RO',
      sentAt: TIMESTAMP,
      read: false,
    },
    optionalFields: ['requestId', 'requestStatus'],
    invalidFields: {kind: 'promotion'},
  },
  provider: {
    schema: providerSchema,
    document: {id: 'provider', name: 'Prairie Water Services', timeZone: 'America/Chicago'},
    optionalFields: [
      'address',
      'taxId',
      'supportPhone',
      'supportEmail',
      'openingHours',
      'paymentInstructions',
      'privacyPolicyUrl',
      'termsUrl',
    ],
    invalidFields: {timeZone: 'Central'},
  },
};

describe.each(Object.entries(DOCUMENT_TYPES))('the %s schema', (_name, documentType) => {
  const {schema, document, invalidFields} = documentType;

  function getInvalidFields(input) {
    return schema.safeParse(input).error?.issues.map(issue => issue.path[0]);
  }

  it('reports each missing required field', () => {
    expect(getInvalidFields({}).sort()).toEqual(Object.keys(document).sort());
  });

  it('parses the JSON of its own output', () => {
    const parsed = schema.parse(document);

    expect(schema.parse(JSON.parse(JSON.stringify(parsed)))).toEqual(parsed);
  });

  it('strips an unknown field', () => {
    expect(schema.parse({...document, externalId: 7})).not.toHaveProperty('externalId');
  });

  it.each(Object.entries(invalidFields))('rejects %s = %s', (field, value) => {
    expect(getInvalidFields({...document, [field]: value})).toEqual([field]);
  });
});

it.each(
  Object.entries(DOCUMENT_TYPES).flatMap(([name, {optionalFields}]) =>
    optionalFields.map(field => [name, field]),
  ),
)('parses a null %s.%s as undefined', (name, field) => {
  const {schema, document} = DOCUMENT_TYPES[name];

  expect(schema.parse({...document, [field]: null})).toHaveProperty(field, undefined);
});

it('defaults pushTokens to an empty array', () => {
  expect(userSchema.parse(DOCUMENT_TYPES.user.document).pushTokens).toEqual([]);
});

it('parses a Firestore Timestamp to epoch milliseconds', () => {
  expect(timestampSchema.parse(TIMESTAMP)).toBe(1_799_000_000_000);
});

it('upper-cases a currency code', () => {
  expect(currencySchema.parse('inr')).toBe('INR');
});

it.each([
  ['issued', 70, 'paid'],
  ['issued', 69.99, 'issued'],
  ['void', 70, 'void'],
])(
  'parses a bill of 70.00 with status %s and a discount of %d as %s',
  (status, amount, expectedStatus) => {
    const bill = {...BILL, status, discounts: [{label: 'Warranty', amount}]};

    expect(billSchema.parse(bill).status).toBe(expectedStatus);
  },
);

it.each([{items: null}, {taxRate: NaN}, {serviceCharge: 'ten'}])(
  'reports a bill with %p as invalid without calculating its total',
  fields => {
    expect(billSchema.safeParse({...BILL, ...fields}).success).toBe(false);
  },
);
