import {useTranslation} from 'react-i18next';
import {ActionHint} from '../../components/feedback/ActionHint';
import {QueryView} from '../../components/feedback/QueryView';
import {CardsSkeleton} from '../../components/feedback/Skeleton';
import {useAssets} from '../../hooks/useAssets';
import {isLongAssetList} from '../../hooks/useAssetSearch';
import {AssetNotice} from './AssetNotice';
import {ASSET_OPTION_TILE_SIZE} from './AssetOption';
import {AssetPicker} from './AssetPicker';
import {BookingStep} from './BookingStep';
import {StepFooter} from './StepFooter';
import {useBooking} from './useBooking';
import {useOpenNextStep} from './useOpenNextStep';

export function BookingAssetScreen() {
  const {t} = useTranslation();
  const assetsQuery = useAssets();
  const isLongList = isLongAssetList(assetsQuery.data ?? []);
  const {asset, conflictingRequest} = useBooking();
  const openNextStep = useOpenNextStep('BookingService');

  return (
    <BookingStep>
      <QueryView
        query={assetsQuery}
        skeleton={<CardsSkeleton rowCount={4} tileSize={ASSET_OPTION_TILE_SIZE} />}
      >
        {assets => <AssetPicker assets={assets} selectedAssetId={asset?.id} />}
      </QueryView>
      {assetsQuery.data?.length !== 0 && (
        <StepFooter
          isDisabled={!asset?.isSynced || conflictingRequest !== undefined}
          onPress={openNextStep}
        >
          {isLongList && asset && (
            <ActionHint message={t('booking.asset.selected', {nickname: asset.nickname})} />
          )}
          <AssetNotice />
        </StepFooter>
      )}
    </BookingStep>
  );
}
