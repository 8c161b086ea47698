import type {AssetInput} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {useAssetMutations} from '../../hooks/useAssetMutations';
import type {ScreenProps} from '../../navigation/routes';
import {selectBookingAsset} from '../../store/bookingDraft';
import {AssetForm} from './AssetForm';

export function AssetAddScreen({route, navigation}: ScreenProps<'AssetAdd'>) {
  const {t} = useTranslation();
  const {createAsset} = useAssetMutations();

  function saveAsset(fields: AssetInput): void {
    const assetId = createAsset(fields);
    if (route.params?.isForBooking) {
      selectBookingAsset(assetId);
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', {screen: 'Assets'});
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('common.addAsset')} backAction="close" />}>
      <AssetForm onSave={saveAsset} />
    </Screen>
  );
}
