import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {radius} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';

type Props = {size: number; fill: ColorName; children: ReactNode};

export function Tile({size, fill, children}: Props) {
  const {colors} = useTheme();
  return (
    <View style={[styles.tile, {width: size, height: size, backgroundColor: colors[fill]}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.input},
});
