import {useTranslation} from 'react-i18next';
import {BookServiceButton} from '../../components/controls/BookServiceButton';
import {IconButton} from '../../components/controls/IconButton';
import {QueryView} from '../../components/feedback/QueryView';
import {ListCardSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useAsset} from '../../hooks/useAssets';
import {useStartBooking} from '../../hooks/useStartBooking';
import type {ScreenProps} from '../../navigation/routes';
import {AssetHistory} from './AssetHistory';
import {AssetHeading, AssetProperties} from './AssetSummary';
import {ServiceScheduleCard} from './ServiceScheduleCard';

export function AssetDetailScreen({route, navigation}: ScreenProps<'AssetDetail'>) {
  const {t} = useTranslation();
  const {assetId} = route.params;
  const assetQuery = useAsset(assetId);
  const {startBooking} = useStartBooking();

  const editButton = (
    <IconButton
      icon="pencil-outline"
      accessibilityLabel={t('assets.form.editTitle')}
      onPress={() => navigation.navigate('AssetEdit', {assetId})}
    />
  );
  const skeleton = (
    <>
      <ListCardSkeleton rowCount={1} tileSize={76} />
      <ListCardSkeleton rowCount={3} tileSize={0} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader trailing={assetQuery.data && editButton} />}
      savedAt={assetQuery.savedAt}
    >
      <QueryView query={assetQuery} skeleton={skeleton}>
        {asset => (
          <>
            <ScreenScrollView>
              <AssetHeading asset={asset} />
              <ServiceScheduleCard asset={asset} />
              <AssetProperties asset={asset} />
              <AssetHistory assetId={assetId} />
            </ScreenScrollView>
            <ScreenFooter>
              <BookServiceButton
                disabledReason={asset.isSynced ? undefined : t('assets.bookAfterSync')}
                onPress={() => startBooking({assetId})}
              />
            </ScreenFooter>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
