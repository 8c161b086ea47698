import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {Pagination} from '../../hooks/usePagedQuery';
import {spacing} from '../../theme/metrics';
import {Button} from '../controls/Button';
import {ActionHint} from './ActionHint';

type Props = {pagination: Pagination};

export function PaginationFooter({pagination: {status, loadNextPage}}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (status === 'complete') {
    return null;
  }
  return (
    <View style={styles.footer}>
      {status === 'error' && <ActionHint message={t('common.loadError.title')} />}
      {isOnline ? (
        <Button
          variant="secondary"
          label={t(status === 'error' ? 'common.retry' : 'common.showMore')}
          isBusy={status === 'loading'}
          onPress={loadNextPage}
        />
      ) : (
        <ActionHint message={t('common.offline.connectToLoadMore')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {gap: spacing.sm, paddingTop: spacing.md},
});
