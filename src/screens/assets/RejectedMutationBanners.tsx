import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../components/feedback/Banner';
import {CardSeparator} from '../../components/layout/ScreenList';
import {useAssetMutations} from '../../hooks/useAssetMutations';
import {dismissRejectedMutation, useAssetQueueStore} from '../../store/assetQueueStore';

export function RejectedMutationBanners() {
  const {t} = useTranslation();
  const {createAsset} = useAssetMutations();
  const rejectedMutations = useAssetQueueStore(state => state.rejectedMutations);

  return rejectedMutations.map(({id, kind, fields}) => {
    const dismissAction = {label: t('common.dismiss'), onPress: () => dismissRejectedMutation(id)};
    const saveAction = {
      label: t('assets.rejected.saveAsNew'),
      onPress() {
        createAsset(fields);
        dismissRejectedMutation(id);
      },
    };
    return (
      <View key={id}>
        <Banner
          variant="danger"
          icon="cloud-alert-outline"
          message={t(`assets.rejected.${kind}`, {nickname: fields.nickname})}
          actions={kind === 'delete' ? [dismissAction] : [saveAction, dismissAction]}
        />
        <CardSeparator />
      </View>
    );
  });
}
