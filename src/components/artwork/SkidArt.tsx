import {Circle, Path, Rect} from 'react-native-svg';
import {artworkColors as colors} from '../../theme/colors';
import {ArtCanvas, type ArtProps} from './ArtCanvas';

export function SkidArt({size}: ArtProps) {
  return (
    <ArtCanvas size={size}>
      <Path
        d="M19 80V21a3 3 0 0 1 3-3h55a3 3 0 0 1 3 3v59"
        stroke={colors.grey300}
        strokeWidth="3.5"
      />
      <Path d="M54 31h5v40h-9" stroke={colors.cyan400} strokeWidth="3.5" strokeLinejoin="round" />
      <Rect
        x="10"
        y="25"
        width="44"
        height="11"
        rx="4"
        fill={colors.white}
        stroke={colors.outline}
        strokeWidth="1.5"
      />
      <Rect
        x="10"
        y="41"
        width="44"
        height="11"
        rx="4"
        fill={colors.white}
        stroke={colors.outline}
        strokeWidth="1.5"
      />
      <Rect x="8" y="23.5" width="7" height="14" rx="3" fill={colors.blue500} />
      <Rect x="48" y="23.5" width="7" height="14" rx="3" fill={colors.blue500} />
      <Rect x="8" y="39.5" width="7" height="14" rx="3" fill={colors.blue500} />
      <Rect x="48" y="39.5" width="7" height="14" rx="3" fill={colors.blue500} />
      <Rect
        x="64"
        y="25"
        width="25"
        height="32"
        rx="5"
        fill={colors.blue900}
        stroke={colors.grey500}
        strokeWidth="1"
      />
      <Circle cx="76.5" cy="37" r="7" fill={colors.white} />
      <Path d="m76.5 37 3.5-3.5" stroke={colors.red} strokeWidth="2" strokeLinecap="round" />
      <Circle cx="72.5" cy="50" r="2.2" fill={colors.green} />
      <Circle cx="80.5" cy="50" r="2.2" fill={colors.cyan300} />
      <Rect x="25" y="62" width="21" height="16" rx="4" fill={colors.blue500} />
      <Path
        d="M31 66v8m4.5-8v8m4.5-8v8"
        stroke={colors.cyan300}
        strokeWidth="1.6"
        strokeLinecap="round"
      />
      <Rect x="45" y="65" width="7" height="11" rx="2.5" fill={colors.blue700} />
      <Rect x="11" y="78" width="77" height="6" rx="3" fill={colors.grey500} />
    </ArtCanvas>
  );
}
