import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {EmptyView} from '../../components/feedback/EmptyView';
import {useAppNavigation} from '../../hooks/useAppNavigation';

export function NoSlotsView() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyView
      artwork="search"
      title={t('booking.slot.emptyTitle')}
      message={t('booking.slot.emptyMessage')}
    >
      <Button
        variant="secondary"
        icon="phone-outline"
        label={t('booking.slot.contactUs')}
        onPress={() => navigation.navigate('UrgentHelp')}
      />
    </EmptyView>
  );
}
