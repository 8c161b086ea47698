import type {ServiceRequest} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/display/Card';
import {IconTile} from '../../components/display/IconTile';
import {ListRow} from '../../components/display/ListRow';
import {spacing} from '../../theme/metrics';
import {CallProviderButton} from './CallProviderButton';
import {useIsVisitMissed} from './useIsVisitMissed';

type Props = {request: ServiceRequest};

/** Renders nothing unless the slot ended before work started. */
export function MissedVisitCard({request}: Props) {
  const {t} = useTranslation();
  const isVisitMissed = useIsVisitMissed(request);

  if (!isVisitMissed) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="clock-alert-outline" variant="warning" />}
        title={t('requests.missedVisit.title')}
        subtitle={t('requests.missedVisit.message')}
      />
      <CallProviderButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: spacing.xs},
});
