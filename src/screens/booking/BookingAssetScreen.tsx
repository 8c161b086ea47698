import {QueryView} from '../../components/feedback/QueryView';
import {CardsSkeleton} from '../../components/feedback/Skeleton';
import {useAssets} from '../../hooks/useAssets';
import {AssetNotice} from './AssetNotice';
import {ASSET_OPTION_TILE_SIZE} from './AssetOption';
import {AssetPicker} from './AssetPicker';
import {BookingStep} from './BookingStep';
import {StepFooter} from './StepFooter';
import {useBooking} from './useBooking';
import {useOpenNextStep} from './useOpenNextStep';

export function BookingAssetScreen() {
  const assetsQuery = useAssets();
  const {asset, conflictingRequest} = useBooking();
  const openNextStep = useOpenNextStep('BookingService');

  return (
    <BookingStep>
      <QueryView
        query={assetsQuery}
        skeleton={<CardsSkeleton rowCount={4} tileSize={ASSET_OPTION_TILE_SIZE} />}
      >
        {assets => <AssetPicker assets={assets} selectedAsset={asset} />}
      </QueryView>
      {assetsQuery.data?.length !== 0 && (
        <StepFooter
          isDisabled={!asset?.isSynced || conflictingRequest !== undefined}
          onPress={openNextStep}
        >
          <AssetNotice />
        </StepFooter>
      )}
    </BookingStep>
  );
}
