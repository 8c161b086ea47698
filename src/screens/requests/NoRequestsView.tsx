import {useTranslation} from 'react-i18next';
import {BookServiceButton} from '../../components/controls/BookServiceButton';
import {Button} from '../../components/controls/Button';
import {EmptyView} from '../../components/feedback/EmptyView';
import {useStartBooking} from '../../hooks/useStartBooking';
import type {LocalAsset} from '../../store/localAssets';

export type RequestListTab = 'open' | 'history';

type Props = {
  tab: RequestListTab;
  selectedAsset: LocalAsset | undefined;
  onClearFilter: () => void;
};

export function NoRequestsView({tab, selectedAsset, onClearFilter}: Props) {
  const {t} = useTranslation();
  const {startBooking} = useStartBooking();

  if (selectedAsset) {
    return (
      <EmptyView
        artwork="search"
        title={t('requests.noMatch.title')}
        message={t(`requests.noMatch.${tab}`, {nickname: selectedAsset.nickname})}
      >
        <Button variant="secondary" label={t('requests.filter.clear')} onPress={onClearFilter} />
      </EmptyView>
    );
  }
  return (
    <EmptyView
      artwork={tab === 'open' ? 'calendar' : 'receipt'}
      title={t(`requests.empty.${tab}.title`)}
      message={t(`requests.empty.${tab}.message`)}
    >
      {tab === 'open' && <BookServiceButton onPress={startBooking} />}
    </EmptyView>
  );
}
