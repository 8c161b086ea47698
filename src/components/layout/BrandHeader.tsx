import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {sizes, spacing} from '../../theme/metrics';
import {LogoArt} from '../artwork/LogoArt';
import {AppText} from '../display/AppText';

type Props = {color?: ColorName; trailing?: ReactNode};

/** The header of a screen that has no previous screen. */
export function BrandHeader({color, trailing}: Props) {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <LogoArt size={sizes.touchTarget} />
      <AppText
        variant="title"
        color={color}
        language="en"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.name}
      >
        {t('common.appName')}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  name: {flex: 1},
});
