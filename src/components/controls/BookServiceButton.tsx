import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ActionHint} from '../feedback/ActionHint';
import {Button} from './Button';

type Props = {onPress: () => void; label?: string; disabledReason?: string};

/** Disabled, with the reason under it, while offline. */
export function BookServiceButton({onPress, label, disabledReason}: Props) {
  const {t} = useTranslation();
  const hint = useIsOnline() ? disabledReason : t('common.offline.connectToBook');
  return (
    <>
      <Button
        icon="calendar-plus"
        label={label ?? t('common.bookService')}
        isDisabled={hint !== undefined}
        onPress={onPress}
      />
      {hint !== undefined && <ActionHint message={hint} />}
    </>
  );
}
