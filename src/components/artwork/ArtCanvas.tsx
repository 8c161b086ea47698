import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

export type ArtProps = {size: number};

type Props = ArtProps & {children: ReactNode};

/** The 96 × 96 coordinate space of every drawing. Drawings are decorative. */
export function ArtCanvas({size, children}: Props) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96" fill="none">
        {children}
      </Svg>
    </View>
  );
}
