import {createDateFormatter, type Provider} from '@permea/domain';

export function formatInvoiceDate({timeZone}: Provider, timeMs: number): string {
  return createDateFormatter(timeZone, 'en').formatDate(timeMs, 'longDate');
}
