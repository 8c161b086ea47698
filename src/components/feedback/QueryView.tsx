import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {QueryResult} from '../../hooks/useCachedQuery';
import {useIsOnline} from '../../hooks/useIsOnline';
import {spacing} from '../../theme/metrics';
import {Button} from '../controls/Button';
import {ScreenScrollView} from '../layout/ScreenScrollView';
import {Banner} from './Banner';
import {EmptyView} from './EmptyView';

type Props<Data> = {
  query: QueryResult<Data | null>;
  skeleton: ReactNode;
  /** True inside a scroll view or a sheet. Otherwise the view is the body of a `Screen`. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders a query's content, or its loading, error, offline or not-found state. */
export function QueryView<Data>({query, skeleton, isInline = false, children}: Props<Data>) {
  if (query.data === undefined || query.data === null) {
    const placeholder = <QueryPlaceholder query={query} skeleton={skeleton} />;
    return isInline ? placeholder : <ScreenScrollView>{placeholder}</ScreenScrollView>;
  }
  return (
    <>
      {(query.hasError || query.skippedCount > 0) && (
        <View style={!isInline && styles.warning}>
          <QueryWarning query={query} />
        </View>
      )}
      {children(query.data)}
    </>
  );
}

function QueryPlaceholder({query, skeleton}: Pick<Props<unknown>, 'query' | 'skeleton'>) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (query.data === null) {
    return <NotFoundView />;
  }
  if (query.hasError) {
    return (
      <EmptyView
        artwork="error"
        title={t('common.loadError.title')}
        message={t('common.loadError.message')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={query.retry} />
      </EmptyView>
    );
  }
  if (!isOnline) {
    return (
      <EmptyView
        artwork="offline"
        title={t('common.offline.nothingSavedTitle')}
        message={t('common.offline.nothingSavedMessage')}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

function NotFoundView() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyView
      artwork="search"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
    >
      <Button variant="secondary" label={t('common.notFound.action')} onPress={navigation.goBack} />
    </EmptyView>
  );
}

function QueryWarning({query}: Pick<Props<unknown>, 'query'>) {
  const {t} = useTranslation();
  return query.hasError ? (
    <Banner
      variant="danger"
      icon="alert-circle-outline"
      message={t('common.loadError.stale')}
      actions={[{label: t('common.retry'), onPress: query.retry}]}
    />
  ) : (
    <Banner
      variant="warning"
      icon="alert-outline"
      message={t('common.loadError.skipped', {count: query.skippedCount})}
    />
  );
}

const styles = StyleSheet.create({
  warning: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm},
  skeleton: {gap: spacing.md},
});
