import {useTranslation} from 'react-i18next';
import {TextButton} from '../../components/controls/TextButton';
import {QueryView} from '../../components/feedback/QueryView';
import {BlockSkeleton, ListCardSkeleton} from '../../components/feedback/Skeleton';
import {BrandHeader} from '../../components/layout/BrandHeader';
import {Screen} from '../../components/layout/Screen';
import type {QueryResult} from '../../hooks/useCachedQuery';
import {useSignOut} from '../../hooks/useSessionLifecycle';

type Props = {query: QueryResult<unknown>};

/** Shown after sign-in until `query`, which every other screen depends on, has data. */
export function AccountLoadingScreen({query}: Props) {
  const {t} = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen
      header={
        <BrandHeader
          trailing={query.hasError && <TextButton label={t('common.signOut')} onPress={signOut} />}
        />
      }
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <BlockSkeleton height={190} />
            <ListCardSkeleton rowCount={3} />
          </>
        }
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
