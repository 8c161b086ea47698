import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/metrics';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';
import {IconButton} from '../controls/IconButton';
import {AppText, MaxFontScaleContext} from '../display/AppText';

type Props = {title?: string; backAction?: 'back' | 'close'; trailing?: ReactNode};

export function ScreenHeader({title, backAction = 'back', trailing}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={backAction === 'back' ? 'arrow-left' : 'close'}
        accessibilityLabel={t(`common.${backAction}`)}
        onPress={navigation.goBack}
      />
      <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
        <View style={styles.title}>
          {!!title && (
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {title}
            </AppText>
          )}
        </View>
        <View style={styles.trailing}>{trailing}</View>
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
  trailing: {maxWidth: '50%'},
});
