import {Circle, Path, Rect} from 'react-native-svg';
import {artworkColors as colors} from '../../theme/colors';
import {ArtCanvas, type ArtProps} from './ArtCanvas';

export function LevelControllerArt({size}: ArtProps) {
  return (
    <ArtCanvas size={size}>
      <Rect x="23" y="24" width="20" height="8" rx="3" fill={colors.grey400} />
      <Rect
        x="9"
        y="29"
        width="48"
        height="56"
        rx="11"
        fill={colors.white}
        stroke={colors.outline}
        strokeWidth="1.5"
      />
      <Path
        d="M13 51c7-4 13-3 20 0s13 3 20-1v24a7 7 0 0 1-7 7H20a7 7 0 0 1-7-7Z"
        fill={colors.cyan400}
      />
      <Path
        d="M13 68c7-2 13-1 20 1s13 1 20-2v7a7 7 0 0 1-7 7H20a7 7 0 0 1-7-7Z"
        fill={colors.cyan500}
      />
      <Path
        d="M33 48V19a6 6 0 0 1 6-6h31a6 6 0 0 1 6 6v12"
        stroke={colors.grey500}
        strokeWidth="2.5"
        strokeLinecap="round"
      />
      <Circle cx="33" cy="50" r="5.5" fill={colors.yellow} />
      <Rect
        x="63"
        y="30"
        width="26"
        height="39"
        rx="6"
        fill={colors.blue900}
        stroke={colors.grey500}
        strokeWidth="1"
      />
      <Rect x="69" y="36" width="14" height="3.5" rx="1.75" fill={colors.grey500} />
      <Rect x="69" y="42" width="14" height="3.5" rx="1.75" fill={colors.cyan300} />
      <Rect x="69" y="48" width="14" height="3.5" rx="1.75" fill={colors.cyan400} />
      <Circle cx="76" cy="60" r="3.2" fill={colors.green} />
    </ArtCanvas>
  );
}
