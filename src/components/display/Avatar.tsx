import {StyleSheet, View} from 'react-native';
import {sizes} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {formatInitials} from '../../utils/text';
import {AppText} from './AppText';

type Props = {fullName: string; size?: number; isOnGradient?: boolean};

export function Avatar({fullName, size = sizes.touchTarget, isOnGradient = false}: Props) {
  const {colors} = useTheme();
  const backgroundColor = isOnGradient ? colors.onGradient : colors.primary;
  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size, borderRadius: size / 2, backgroundColor}]}
    >
      <AppText
        variant={size > sizes.touchTarget ? 'heading' : 'body'}
        weight={600}
        color={isOnGradient ? 'gradientText' : 'onPrimary'}
        allowFontScaling={false}
      >
        {formatInitials(fullName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center'},
});
