import {
  formatLocality,
  formatMoney,
  formatPostalAddress,
  formatTaxRate,
  formatUnitPrice,
  getInvoiceFileName,
  getInvoiceNumber,
} from '@permea/domain';
import {TEST_ADDRESS} from '../helpers/addresses';
import {BILL} from './fixtures';

describe('formatMoney', () => {
  it.each([
    [68.2, 'USD', 'en', '$68.20'],
    [-8, 'USD', 'en', '−$8.00'],
    [-0, 'USD', 'en', '$0.00'],
    [1234567.5, 'INR', 'en', '₹1,234,567.50'],
    [1234567.5, 'INR', 'hi', '₹12,34,567.50'],
    [500, 'JPY', 'en', '¥500.00'],
  ])('formats %d %s in %s as %s', (amount, currency, language, expected) => {
    expect(formatMoney(amount, currency, language)).toBe(expected);
  });
});

describe('formatUnitPrice', () => {
  it.each([
    [20, '$20.00'],
    [0.0125, '$0.0125'],
    [0.1234567, '$0.123457'],
  ])('formats %d as %s', (unitPrice, expected) => {
    expect(formatUnitPrice(unitPrice, 'USD', 'en')).toBe(expected);
  });
});

describe('formatTaxRate', () => {
  it.each([
    [0, '0%'],
    [0.07, '7%'],
    [0.09975, '9.975%'],
  ])('formats %d as %s', (taxRate, expected) => {
    expect(formatTaxRate(taxRate)).toBe(expected);
  });
});

describe('address formatters', () => {
  it('formats the locality as city and postcode', () => {
    expect(formatLocality(TEST_ADDRESS)).toBe('Springfield 62704');
  });

  it('formats the postal address on one line', () => {
    expect(formatPostalAddress(TEST_ADDRESS)).toBe('18 Lakeview Road, Springfield 62704');
  });
});

describe('getInvoiceNumber', () => {
  it('prefers the stored invoiceNumber', () => {
    expect(getInvoiceNumber({...BILL, invoiceNumber: '2027/0042'}, 'SR-19846')).toBe('2027/0042');
  });

  it.each([undefined, ''])('derives a number when invoiceNumber is %j', invoiceNumber => {
    expect(getInvoiceNumber({...BILL, invoiceNumber}, 'SR-19846')).toBe('SR-19846-A1B2C3');
  });

  it('uses the prefix INV without a reference', () => {
    expect(getInvoiceNumber(BILL, undefined)).toBe('INV-A1B2C3');
  });
});

describe('getInvoiceFileName', () => {
  it.each([
    [undefined, 'Invoice-SR-19846-A1B2C3.pdf'],
    ['2027/0042', 'Invoice-2027-0042.pdf'],
    ['27/../42', 'Invoice-27-42.pdf'],
    ['27发票42', 'Invoice-27-42.pdf'],
  ])('converts invoiceNumber %j to %s', (invoiceNumber, expected) => {
    expect(getInvoiceFileName({...BILL, invoiceNumber}, 'SR-19846')).toBe(expected);
  });
});
