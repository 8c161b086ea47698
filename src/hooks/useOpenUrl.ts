import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {showToast} from '../utils/showToast';

/** Returns a function that opens a URL in another app, with a toast when none can handle it. */
export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation();
  return url => {
    Linking.openURL(url).catch(() =>
      showToast({variant: 'danger', message: t('errors.link_failed')}),
    );
  };
}
