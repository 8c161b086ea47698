import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {MAX_FONT_SCALE, type TextVariant} from '../../theme/typography';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type Props = {icon: IconName; text: string; color?: ColorName; variant?: TextVariant};

export function IconLabel({icon, text, color = 'textMuted', variant = 'body'}: Props) {
  // The icon scales with the text, to stay level with its first line.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      <Icon name={icon} size={(variant === 'caption' ? 17 : 20) * fontScale} color={color} />
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 6},
  text: {flexShrink: 1},
});
