import {Circle, Path, Rect} from 'react-native-svg';
import {artworkColors as colors} from '../../theme/colors';
import {ArtCanvas, type ArtProps} from './ArtCanvas';

export function RoSystemArt({size}: ArtProps) {
  return (
    <ArtCanvas size={size}>
      <Rect
        x="22"
        y="7"
        width="52"
        height="64"
        rx="11"
        fill={colors.white}
        stroke={colors.outline}
        strokeWidth="1.5"
      />
      <Rect x="27" y="12" width="42" height="17" rx="7" fill={colors.blue900} />
      <Circle cx="36" cy="20.5" r="2.2" fill={colors.green} />
      <Circle cx="43" cy="20.5" r="2.2" fill={colors.cyan300} />
      <Rect x="51" y="18.8" width="12" height="3.4" rx="1.7" fill={colors.grey500} />
      <Rect x="27" y="33" width="42" height="28" rx="7" fill={colors.cyan50} />
      <Path
        d="M27 43c7-4 14-3 21 0s14 3 21-1v12a7 7 0 0 1-7 7H34a7 7 0 0 1-7-7Z"
        fill={colors.cyan400}
      />
      <Path
        d="M27 52c7-2 14-1 21 1s14 1 21-2v3a7 7 0 0 1-7 7H34a7 7 0 0 1-7-7Z"
        fill={colors.cyan500}
      />
      <Rect x="41" y="64" width="14" height="6" rx="3" fill={colors.grey400} />
      <Rect x="45" y="67" width="6" height="9" rx="2" fill={colors.grey500} />
      <Path
        d="M48 79c2.2 2.6 4.5 5 4.5 7.5a4.5 4.5 0 0 1-9 0c0-2.5 2.3-4.9 4.5-7.5Z"
        fill={colors.cyan400}
      />
    </ArtCanvas>
  );
}
