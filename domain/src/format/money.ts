import Big from 'big.js';
import type {Language} from '../documents/user';

const NUMBER_LOCALES: Record<Language, string> = {en: 'en-US', hi: 'hi-IN'};

// Constructing an Intl.NumberFormat costs far more than calling its format method.
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatCurrency(
  amount: number,
  currency: string,
  language: Language,
  maximumFractionDigits: number,
): string {
  const key = `${language}/${currency}/${maximumFractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(NUMBER_LOCALES[language], {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits,
    });
  numberFormats.set(key, numberFormat);
  return `${amount < 0 ? '−' : ''}${numberFormat.format(Math.abs(amount))}`;
}

export function formatMoney(amount: number, currency: string, language: Language): string {
  return formatCurrency(amount, currency, language, 2);
}

/** Keeps up to 6 decimals, since the bill formula does not round a unit price. */
export function formatUnitPrice(unitPrice: number, currency: string, language: Language): string {
  return formatCurrency(unitPrice, currency, language, 6);
}

/** Formats the fraction 0.09975 as `9.975%`. */
export function formatTaxRate(taxRate: number): string {
  return `${new Big(taxRate).times(100).toString()}%`;
}
