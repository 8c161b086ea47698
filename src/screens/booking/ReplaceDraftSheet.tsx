import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useOpenNewBooking} from '../../hooks/useStartBooking';
import {useStepRoute} from './useStepRoute';

export function ReplaceDraftSheet() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const replacement = useStepRoute().params?.replacement;
  const openNewBooking = useOpenNewBooking();

  return (
    <ConfirmSheet
      isVisible={replacement !== undefined}
      title={t('booking.draft.replaceTitle')}
      message={t('booking.draft.replaceMessage')}
      confirmLabel={t('booking.draft.replace')}
      cancelLabel={t('booking.draft.keep')}
      onConfirm={() => replacement && openNewBooking(replacement)}
      onClose={() => navigation.setParams({replacement: undefined})}
    />
  );
}
