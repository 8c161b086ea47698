import {formatMoney} from '@permea/domain';
import {useLanguage} from '../store/settingsStore';

/** Returns a function that formats an amount in `currency`, in the app's language. */
export function useMoneyFormatter(currency: string): (amount: number) => string {
  const language = useLanguage();
  return amount => formatMoney(amount, currency, language);
}
