import type {AssetInput} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/feedback/QueryView';
import {ListCardSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {useAssetMutations} from '../../hooks/useAssetMutations';
import {useAsset} from '../../hooks/useAssets';
import type {ScreenProps} from '../../navigation/routes';
import {removeDraft} from '../../store/draftStore';
import type {LocalAsset} from '../../store/localAssets';
import {AssetForm, getAssetDraftKey} from './AssetForm';
import {DeleteAssetButton} from './DeleteAssetButton';

export function AssetEditScreen({route, navigation}: ScreenProps<'AssetEdit'>) {
  const {t} = useTranslation();
  const {assetId} = route.params;
  const assetQuery = useAsset(assetId);
  const {updateAsset, deleteAsset} = useAssetMutations();

  function handleSave(fields: AssetInput, changedKeys: (keyof AssetInput)[]): void {
    if (changedKeys.length > 0) {
      updateAsset(assetId, fields, changedKeys);
    }
    navigation.popTo('Tabs', {screen: 'Assets'});
  }

  function handleDelete(asset: LocalAsset): void {
    removeDraft(getAssetDraftKey(assetId));
    navigation.popTo('Tabs', {screen: 'Assets'});
    deleteAsset(asset);
  }

  return (
    <Screen header={<ScreenHeader title={t('assets.form.editTitle')} backAction="close" />}>
      <QueryView query={assetQuery} skeleton={<ListCardSkeleton rowCount={5} tileSize={0} />}>
        {asset => (
          <AssetForm asset={asset} onSave={handleSave}>
            <DeleteAssetButton asset={asset} onDelete={() => handleDelete(asset)} />
          </AssetForm>
        )}
      </QueryView>
    </Screen>
  );
}
