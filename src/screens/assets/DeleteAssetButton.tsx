import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAssetOpenRequest} from '../../hooks/useRequests';
import type {LocalAsset} from '../../store/localAssets';

type Props = {asset: LocalAsset; onDelete: () => void};

export function DeleteAssetButton({asset, onDelete}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openRequest = useAssetOpenRequest(asset.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sheetProps = {
    isVisible: isSheetVisible,
    cancelLabel: t('assets.delete.keep'),
    onClose: () => setIsSheetVisible(false),
  };

  return (
    <>
      <Button
        variant="dangerSecondary"
        icon="trash-can-outline"
        label={t('assets.delete.action')}
        onPress={() => setIsSheetVisible(true)}
      />
      {openRequest ? (
        <ConfirmSheet
          {...sheetProps}
          variant="primary"
          title={t('assets.delete.blockedTitle')}
          message={t('assets.delete.blockedMessage', {reference: openRequest.reference})}
          confirmLabel={t('common.viewRequest')}
          onConfirm={() => {
            setIsSheetVisible(false);
            navigation.navigate('RequestDetail', {requestId: openRequest.id});
          }}
        />
      ) : (
        <ConfirmSheet
          {...sheetProps}
          title={t('assets.delete.title', {nickname: asset.nickname})}
          message={t('assets.delete.message')}
          confirmLabel={t('assets.delete.confirm')}
          onConfirm={() => {
            setIsSheetVisible(false);
            onDelete();
          }}
        />
      )}
    </>
  );
}
