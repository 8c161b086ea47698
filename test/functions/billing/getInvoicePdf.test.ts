import {execFileSync} from 'node:child_process';
import {getInvoicePdf} from '../../../functions/src/billing/getInvoicePdf';
import {seedBill, seedProvider, seedRequest} from '../../helpers/seed';
import {createAccountContext} from '../support/context';
import {expectErrorCode} from '../support/results';

let context;

beforeAll(async () => {
  await seedProvider({
    name: 'Clear Water Ltd',
    taxId: '12-345',
    timeZone: 'America/Chicago',
    paymentInstructions: 'Pay by bank transfer.',
  });
  context = await createAccountContext();
});

async function createInvoiceFile(billFields) {
  const bill = await seedBill({userId: context.userId, ...billFields});
  return getInvoicePdf(context, {billId: bill.id});
}

async function getPageTexts(billFields) {
  const {contentBase64} = await createInvoiceFile(billFields);
  const output = execFileSync(process.execPath, [require.resolve('../support/printPdfText.mjs')], {
    input: Buffer.from(contentBase64, 'base64'),
  });
  return JSON.parse(output.toString());
}

function createItem(description) {
  return {description, qty: 1, unitPrice: 450, amount: 450};
}

describe('an unpaid invoice', () => {
  let pageTexts;

  beforeAll(async () => {
    const address = {line: '7 Mill Lane', city: 'Chatham', postcode: '62629'};
    const request = await seedRequest({userId: context.userId, reference: 'SR-24117', address});
    pageTexts = await getPageTexts({
      id: 'bill-abc123',
      requestId: request.id,
      giftCardApplied: 20,
      issuedAt: Date.parse('2027-03-01T23:30-06:00'),
    });
  });

  it.each([
    'Clear Water Ltd',
    'Tax ID 12-345',
    'No. SR-24117-ABC123',
    'Issued 1 March 2027',
    'Unpaid',
    'Asha Rao 18 Lakeview Road Springfield 62704',
    '7 Mill Lane Chatham 62629',
    'Kitchen RO',
    'Sediment filter 2 $7.50 $15.00',
    'Service charge $10.00',
    'Distance fee (12 km) $5.00',
    'Loyalty discount −$8.00',
    'Subtotal $62.00',
    'Tax (10%) $6.20',
    'Gift card applied −$20.00',
    'Total (USD) $48.20',
    'Pay by bank transfer.',
  ])('shows "%s" on its only page', expectedText => {
    expect(pageTexts).toEqual([expect.stringContaining(expectedText)]);
  });
});

it('names the file after the invoice number', async () => {
  expect(await createInvoiceFile({invoiceNumber: '2027/0042'})).toMatchObject({
    fileName: 'Invoice-2027-0042.pdf',
  });
});

it('replaces the payment instructions on a void invoice', async () => {
  const [pageText] = await getPageTexts({status: 'void'});

  expect(pageText).toContain('Nothing is due.');
  expect(pageText).not.toContain('Pay by bank transfer.');
});

it('shows the calculated total when the stored total differs', async () => {
  const [pageText] = await getPageTexts({total: 99});

  expect(pageText).toContain('Total (USD) $68.20');
});

it('logs a stored total that differs from the calculated total', async () => {
  await createInvoiceFile({id: 'bill-99', total: 99});

  expect(context.logger.warn).toHaveBeenCalledWith(
    'billId bill-99 has stored total 99 and calculated total 68.2',
  );
});

describe('an invoice of 60 lines', () => {
  const descriptions = Array.from({length: 60}, (_, index) => `Part-${index}`);
  let pageTexts;

  beforeAll(async () => {
    pageTexts = await getPageTexts({items: descriptions.map(createItem)});
  });

  it('shows each line once, in order', () => {
    expect(pageTexts.join(' ').match(/Part-\d+/g)).toEqual(descriptions);
  });

  it('repeats the table header on each page', () => {
    expect(pageTexts).toEqual(Array(3).fill(expect.stringContaining('Unit price')));
  });

  it('numbers each page', () => {
    expect(pageTexts.map(text => text.match(/Page \d of \d/)?.[0])).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });
});

it('embeds glyphs for Devanagari and the rupee sign', async () => {
  const [pageText] = await getPageTexts({currency: 'INR', items: [createItem('फ़िल्टर')]});

  // Extracted Devanagari is in visual order, so compare characters instead of the word.
  expect([...pageText.normalize('NFD')]).toEqual(expect.arrayContaining([...'फ़िल्टर₹']));
});

it('keeps the text of a glyph that an earlier invoice used for other characters', async () => {
  await createInvoiceFile({items: [createItem('ﬄ')]});

  const [pageText] = await getPageTexts({items: [createItem('Baffle')]});

  expect(pageText).toContain('Baffle');
});

it("rejects with not_found for another user's bill", async () => {
  await expectErrorCode(createInvoiceFile({userId: 'other-user'}), 'not_found');
});
