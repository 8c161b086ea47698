import {useTranslation} from 'react-i18next';
import type {LocalAsset} from '../../store/localAssets';
import {joinDetails} from '../../utils/text';
import {AppText} from './AppText';

type Props = {asset: LocalAsset};

/** The type, the model and the site, which tell apart assets with similar nicknames. */
export function AssetCaption({asset}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <AppText variant="caption" color="textMuted" numberOfLines={2}>
        {joinDetails(t(`common.assetTypes.${asset.type}`), asset.model)}
      </AppText>
      {asset.address && (
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {joinDetails(asset.address.line, asset.address.city)}
        </AppText>
      )}
    </>
  );
}
