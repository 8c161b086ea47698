import {getCalendarDate} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/useClock';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useTimeZone} from '../../hooks/useProvider';
import {Banner} from './Banner';

type Props = {savedAt?: number};

/** Renders nothing while online. */
export function OfflineBanner({savedAt}: Props) {
  const {t} = useTranslation();
  const {formatDate, formatTime} = useDateFormatter();
  const timeZone = useTimeZone();
  const today = useToday();
  const isOnline = useIsOnline();

  function getMessage(): string {
    if (savedAt === undefined) {
      return t('common.offline.noConnection');
    }
    return getCalendarDate(savedAt, timeZone) === today
      ? t('common.offline.savedAtTime', {time: formatTime(savedAt)})
      : t('common.offline.savedOnDate', {date: formatDate(savedAt, 'dayMonth')});
  }

  return isOnline ? null : (
    <Banner
      variant="warning"
      icon="cloud-off-outline"
      title={t('common.offline.title')}
      message={getMessage()}
    />
  );
}
