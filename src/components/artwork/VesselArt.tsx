import {Path, Rect} from 'react-native-svg';
import {artworkColors as colors} from '../../theme/colors';
import {ArtCanvas, type ArtProps} from './ArtCanvas';

export function VesselArt({size}: ArtProps) {
  return (
    <ArtCanvas size={size}>
      <Path
        d="M38 15H24a5 5 0 0 0-5 5v20M58 15h14a5 5 0 0 1 5 5v20"
        stroke={colors.grey300}
        strokeWidth="4.5"
        strokeLinecap="round"
      />
      <Rect x="14.5" y="29" width="9" height="5" rx="2" fill={colors.red} />
      <Rect x="72.5" y="29" width="9" height="5" rx="2" fill={colors.cyan400} />
      <Rect x="43" y="20" width="10" height="8" fill={colors.grey500} />
      <Rect
        x="36"
        y="7"
        width="24"
        height="15"
        rx="5"
        fill={colors.blue900}
        stroke={colors.grey500}
        strokeWidth="1"
      />
      <Rect x="41" y="11.5" width="14" height="6" rx="2" fill={colors.cyan300} />
      <Path d="M33 76h30l2 11a2.5 2.5 0 0 1-2.5 3h-29a2.5 2.5 0 0 1-2.5-3Z" fill={colors.grey500} />
      <Rect x="31" y="25" width="34" height="59" rx="16" fill={colors.blue500} />
      <Path
        d="M54 25.8A16 16 0 0 1 65 41v27a16 16 0 0 1-11 15.2c3-4 4-9 4-15.2V41c0-6-1-11-4-15.2Z"
        fill={colors.blue700}
      />
      <Rect x="35.5" y="36" width="3.5" height="34" rx="1.75" fill={colors.white} opacity=".4" />
      <Rect x="42" y="47" width="13" height="15" rx="3.5" fill={colors.white} />
      <Path
        d="M48.5 50c1.6 2 3.3 3.7 3.3 5.6a3.3 3.3 0 0 1-6.6 0c0-1.9 1.7-3.6 3.3-5.6Z"
        fill={colors.cyan400}
      />
    </ArtCanvas>
  );
}
