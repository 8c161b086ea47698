import {normalizePhone} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useProvider} from '../../hooks/useProvider';

/** Renders nothing when the provider has no `supportPhone`. */
export function CallProviderButton() {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const phone = useProvider().data?.supportPhone;

  if (!phone) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon="phone-outline"
      label={t('common.call', {phone})}
      onPress={() => openUrl(`tel:${normalizePhone(phone)}`)}
    />
  );
}
