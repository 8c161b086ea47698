import {getBillsCsv} from '../../../functions/src/billing/getBillsCsv';
import {seedAsset, seedBill, seedProvider, seedRequest} from '../../helpers/seed';
import {createTestContext} from '../support/context';
import {decodeFile} from '../support/results';

const issuedAt = Date.parse('2027-03-01T18:00Z');

let context, userId;

beforeAll(() => seedProvider({timeZone: 'America/Chicago'}));
beforeEach(() => {
  context = createTestContext();
  userId = context.userId;
});

async function getDataRows() {
  const csv = decodeFile(await getBillsCsv(context, {year: 2027}));
  return csv.split('\r\n').slice(1).filter(Boolean);
}

async function seedBilledRequest(requestFields, billFields = {}) {
  const request = await seedRequest({userId, ...requestFields});
  await seedBill({userId, requestId: request.id, issuedAt, ...billFields});
}

it('names the file after the year', async () => {
  expect(await getBillsCsv(context, {year: 2027})).toMatchObject({fileName: 'Bills-2027.csv'});
});

it('has only a byte order mark and the header for a year without bills', async () => {
  const file = await getBillsCsv(context, {year: 2027});

  expect(decodeFile(file).trimEnd()).toBe(
    '\uFEFFInvoice number,Date,Reference,Asset,Service,Service address,Currency,Items,' +
      'Service charge,Distance fee,Discounts,Subtotal,Tax rate,Tax,Gift card applied,Total,Status',
  );
});

it('writes the asset, address, reference, amounts and status of a bill', async () => {
  await seedBilledRequest({reference: 'SR-24117'}, {invoiceNumber: 'INV-7', giftCardApplied: 20});

  expect(await getDataRows()).toEqual([
    'INV-7,2027-03-01,SR-24117,Kitchen RO,Routine maintenance,"18 Lakeview Road, Springfield 62704",' +
      'USD,55.00,10.00,5.00,8.00,62.00,10%,6.20,20.00,48.20,Unpaid',
  ]);
});

it('writes the calculated total when the stored total differs', async () => {
  await seedBill({userId, issuedAt, total: 99});

  expect(await getDataRows()).toEqual([expect.stringMatching(/,68\.20,Unpaid$/)]);
});

it('logs a stored total that differs from the calculated total', async () => {
  await seedBill({id: 'bill-99', userId, issuedAt, total: 99});

  await getBillsCsv(context, {year: 2027});

  expect(context.logger.warn).toHaveBeenCalledWith(
    'billId bill-99 has stored total 99 and calculated total 68.2',
  );
});

it("selects the year in the provider's time zone, oldest first", async () => {
  const times = ['2028-01-01T00:00', '2027-12-31T23:59', '2027-01-01T00:00', '2026-12-31T23:59'];
  await Promise.all(times.map(time => seedBill({userId, issuedAt: Date.parse(`${time}-06:00`)})));

  const dates = (await getDataRows()).map(row => row.split(',')[1]);

  expect(dates).toEqual(['2027-01-01', '2027-12-31']);
});

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=1\n+1'])(
  'keeps the nickname %j as text',
  async nickname => {
    const asset = await seedAsset({userId, nickname});
    await seedBilledRequest({assetId: asset.id});

    expect(await getDataRows()).toEqual([expect.stringContaining(`,"'${nickname}",`)]);
  },
);

it('keeps a negative amount as a number', async () => {
  await seedBill({
    userId,
    issuedAt,
    items: [{description: 'Return', qty: -1, unitPrice: 5, amount: -5}],
  });

  expect(await getDataRows()).toEqual([expect.stringContaining(',USD,-5.00,')]);
});

it("names a deleted asset from the request's copy", async () => {
  await seedBilledRequest({assetId: 'deleted-asset', assetNickname: 'रसोई RO'});

  expect(await getDataRows()).toEqual([expect.stringContaining(',रसोई RO,')]);
});

it("omits another user's bills", async () => {
  await seedBill({userId: 'other-user', issuedAt});

  expect(await getDataRows()).toEqual([]);
});

it("omits the address when requestId names another user's request", async () => {
  await seedBilledRequest({userId: 'other-user'});

  expect(await getDataRows()).toEqual([expect.not.stringContaining('Lakeview')]);
});

it('marks a malformed bill and exports the others', async () => {
  await seedBill({userId, issuedAt});
  await seedBill({id: 'malformed', userId, issuedAt, currency: 'dollars'});

  expect(await getDataRows()).toEqual([
    expect.stringContaining('68.20'),
    expect.stringMatching(/^malformed,+Could not be shown$/),
  ]);
});
