import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AssetArt} from '../artwork/AssetArt';
import {Button} from '../controls/Button';
import {EmptyView} from './EmptyView';

type Props = {onAddAsset: () => void};

export function NoAssetsView({onAddAsset}: Props) {
  const {t} = useTranslation();
  const artSize = Math.min(130, useWindowDimensions().width / 3);
  return (
    <EmptyView
      artwork={
        <View style={styles.artwork}>
          <AssetArt type="vessel" size={artSize * 0.66} />
          <AssetArt type="ro_system" size={artSize} />
          <AssetArt type="water_dispenser" size={artSize * 0.66} />
        </View>
      }
      title={t('assets.empty.title')}
      message={t('assets.empty.message')}
    >
      <Button icon="plus" label={t('common.addAsset')} onPress={onAddAsset} />
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  artwork: {flexDirection: 'row', alignItems: 'center'},
});
