import {addressInputSchema, assetInputSchema, profileInputSchema} from '@permea/domain';
import {TEST_ADDRESS} from '../helpers/addresses';

function getFieldErrors(schema, input) {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return Object.fromEntries(issues.map(issue => [issue.path.join('.'), issue.message]));
}

const PROFILE_INPUT = {fullName: 'Asha Rao', phone: '+12175550142', address: TEST_ADDRESS};
const ASSET_INPUT = {type: 'skid', nickname: 'Plant skid'};

describe.each([
  ['line', 200, addressInputSchema, TEST_ADDRESS],
  ['city', 100, addressInputSchema, TEST_ADDRESS],
  ['postcode', 20, addressInputSchema, TEST_ADDRESS],
  ['fullName', 100, profileInputSchema, PROFILE_INPUT],
  ['brand', 80, assetInputSchema, ASSET_INPUT],
  ['model', 80, assetInputSchema, ASSET_INPUT],
  ['serialNumber', 80, assetInputSchema, ASSET_INPUT],
  ['locationNote', 200, assetInputSchema, ASSET_INPUT],
])('%s, limited to %d code points', (field, maxLength, schema, input) => {
  it('is accepted at the limit', () => {
    expect(getFieldErrors(schema, {...input, [field]: '💧'.repeat(maxLength)})).toEqual({});
  });

  it('is rejected above the limit', () => {
    expect(getFieldErrors(schema, {...input, [field]: 'a'.repeat(maxLength + 1)})).toEqual({
      [field]: 'too_long',
    });
  });
});

describe('addressInputSchema', () => {
  it.each([
    {lat: 0, lng: 0},
    {lat: -90, lng: 180},
  ])('keeps the pin %j', pin => {
    expect(addressInputSchema.parse({...TEST_ADDRESS, ...pin})).toMatchObject(pin);
  });

  it('drops null coordinates', () => {
    expect(addressInputSchema.parse({...TEST_ADDRESS, lat: null, lng: null})).toEqual(TEST_ADDRESS);
  });

  it.each([
    ['lat', 90.1],
    ['lat', NaN],
    ['lng', -180.1],
  ])('rejects %s = %d', (field, value) => {
    expect(getFieldErrors(addressInputSchema, {...TEST_ADDRESS, [field]: value})).toHaveProperty(
      field,
    );
  });
});

describe('profileInputSchema', () => {
  it('normalizes every field', () => {
    const input = {
      fullName: ' Asha Rao ',
      phone: '+1 (217) 555-0142',
      address: {...TEST_ADDRESS, postcode: '62704 '},
    };

    expect(profileInputSchema.parse(input)).toEqual(PROFILE_INPUT);
  });

  it('reports an error for each empty field', () => {
    const input = {fullName: '', phone: '', address: {line: '', city: '', postcode: ''}};

    expect(getFieldErrors(profileInputSchema, input)).toEqual({
      fullName: 'required',
      phone: 'invalid_phone',
      'address.line': 'required',
      'address.city': 'required',
      'address.postcode': 'required',
    });
  });
});

describe('assetInputSchema', () => {
  it('requires only type and nickname', () => {
    expect(getFieldErrors(assetInputSchema, {})).toEqual({type: 'required', nickname: 'required'});
  });

  it('strips server-only fields', () => {
    expect(assetInputSchema.parse({...ASSET_INPUT, userId: 'user-2', lastServiceAt: 0})).toEqual(
      ASSET_INPUT,
    );
  });

  it.each([
    {serviceIntervalMonths: 1},
    {serviceIntervalMonths: 60},
    {installDate: '2024-02-29'},
    {address: TEST_ADDRESS},
  ])('accepts %j', fields => {
    expect(assetInputSchema.parse({...ASSET_INPUT, ...fields})).toMatchObject(fields);
  });

  it.each([
    ['serviceIntervalMonths', 0, 'invalid_interval'],
    ['serviceIntervalMonths', 61, 'invalid_interval'],
    ['serviceIntervalMonths', 1.5, 'invalid_interval'],
    ['serviceIntervalMonths', NaN, 'invalid_interval'],
    ['installDate', '2027-02-29', 'invalid_date'],
    ['installDate', '3 March 2025', 'invalid_date'],
  ])('reports %s = %s as %s', (field, value, expectedCode) => {
    expect(getFieldErrors(assetInputSchema, {...ASSET_INPUT, [field]: value})).toEqual({
      [field]: expectedCode,
    });
  });
});
