import {getCalendarDate, type Provider} from '@permea/domain';

export const CURRENCY = 'USD';

export const PROVIDER = {
  name: 'Prairie Water Services',
  address: '410 Commerce Drive, Springfield, IL 62703',
  taxId: '00-1234567',
  timeZone: 'America/Chicago',
  supportPhone: '+1 217 555 0100',
  supportEmail: 'support@example.com',
  openingHours: 'Monday to Saturday, 8:00 AM – 5:00 PM',
  paymentInstructions: 'Pay your technician, or by bank transfer quoting the request reference.',
  privacyPolicyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
} satisfies Omit<Provider, 'id'>;

export function getProviderDate(timeMs: number): string {
  return getCalendarDate(timeMs, PROVIDER.timeZone);
}
