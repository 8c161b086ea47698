import {Path, Rect} from 'react-native-svg';
import {artworkColors as colors} from '../../theme/colors';
import {ArtCanvas, type ArtProps} from './ArtCanvas';

export function WaterDispenserArt({size}: ArtProps) {
  return (
    <ArtCanvas size={size}>
      <Path
        d="M39 5h18a6 6 0 0 1 6 6v14c0 5-5 7-10 9v4H43v-4c-5-2-10-4-10-9V11a6 6 0 0 1 6-6Z"
        fill={colors.cyan100}
      />
      <Path
        d="M33 15c5-3 10-2 15 0s10 2 15-1v11c0 5-5 7-10 9v4H43v-4c-5-2-10-4-10-9Z"
        fill={colors.cyan400}
      />
      <Rect x="37" y="10" width="3" height="15" rx="1.5" fill={colors.white} opacity=".65" />
      <Rect
        x="30"
        y="37"
        width="36"
        height="52"
        rx="7"
        fill={colors.white}
        stroke={colors.outline}
        strokeWidth="1.5"
      />
      <Rect x="35" y="43" width="26" height="26" rx="5" fill={colors.blue900} />
      <Rect x="39.5" y="46" width="6" height="8" rx="2" fill={colors.red} />
      <Rect x="50.5" y="46" width="6" height="8" rx="2" fill={colors.cyan400} />
      <Path d="M49.5 58h8l-1.2 9h-5.6Z" fill={colors.cyan50} />
      <Rect x="38" y="75" width="20" height="2.5" rx="1.25" fill={colors.grey100} />
      <Rect x="38" y="80" width="20" height="2.5" rx="1.25" fill={colors.grey100} />
    </ArtCanvas>
  );
}
