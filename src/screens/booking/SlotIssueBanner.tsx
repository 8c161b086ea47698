import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/feedback/Banner';
import type {SlotIssue} from './slotAvailability';

type Props = {issue: SlotIssue};

export function SlotIssueBanner({issue}: Props) {
  const {t} = useTranslation();
  return (
    <Banner
      variant="warning"
      icon="clock-alert-outline"
      title={issue === 'slot_missing' ? t('booking.slot.missing') : t(`errors.${issue}`)}
      message={t('booking.slot.chooseAnother')}
    />
  );
}
