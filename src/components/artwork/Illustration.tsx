import {Circle, G, Path, Rect} from 'react-native-svg';
import {artworkColors as colors} from '../../theme/colors';
import {ArtCanvas, type ArtProps} from './ArtCanvas';

const outlined = {fill: colors.white, stroke: colors.outline, strokeWidth: 1.5};

const ILLUSTRATIONS = {
  calendar: (
    <>
      <Rect x="14" y="18" width="62" height="60" rx="11" {...outlined} />
      <Path d="M14 29a11 11 0 0 1 11-11h40a11 11 0 0 1 11 11v7H14Z" fill={colors.blue500} />
      <Path d="M30 13v11m30-11v11" stroke={colors.grey500} strokeWidth="5" />
      <Path
        d="M27 48h5m11 0h5m11 0h5M27 58h5m11 0h5M27 68h5"
        stroke={colors.grey100}
        strokeWidth="5"
      />
      <Circle cx="71" cy="72" r="14" fill={colors.cyan400} />
      <Path d="m64.5 72 4.5 4.5 8.5-9" stroke={colors.white} strokeWidth="3.5" />
    </>
  ),
  receipt: (
    <>
      <Path
        d="M22 18a8 8 0 0 1 8-8h36a8 8 0 0 1 8 8v68l-8.7-6-8.6 6-8.7-6-8.7 6-8.6-6L22 86Z"
        {...outlined}
      />
      <Path
        d="M48 18c3.5 4 7 7.5 7 11.5a7 7 0 0 1-14 0c0-4 3.5-7.5 7-11.5Z"
        fill={colors.cyan400}
      />
      <Path d="M32 47h18m9 0h5M32 56h14m13 0h5" stroke={colors.grey100} strokeWidth="4" />
      <Path d="M32 68h10m13 0h9" stroke={colors.blue500} strokeWidth="4.5" />
    </>
  ),
  giftCard: (
    <>
      <Rect
        x="16"
        y="20"
        width="66"
        height="44"
        rx="9"
        fill={colors.cyan300}
        transform="rotate(-8 49 42)"
      />
      <Rect x="11" y="30" width="74" height="48" rx="9" fill={colors.blue500} />
      <Path d="M31 30h6v48h-6ZM11 51h74v6H11Z" fill={colors.yellow} />
      <Path
        d="M34 53c-4-12-15-12-14-5 .6 4 8 5 14 5Zm0 0c4-12 15-12 14-5-.6 4-8 5-14 5Z"
        stroke={colors.white}
        strokeWidth="3"
      />
      <Path d="M60 69h16" stroke={colors.cyan100} strokeWidth="4" />
    </>
  ),
  bell: (
    <>
      <Circle cx="48" cy="75" r="9" fill={colors.yellow} />
      <Circle cx="48" cy="16" r="5" fill={colors.grey500} />
      <Path d="M25 42a23 23 0 0 1 46 0v14l6 12H19l6-12Z" {...outlined} />
      <Path d="M25 49c8-4 15-3 23 0s15 3 23-1v8l6 12H19l6-12Z" fill={colors.cyan400} />
      <Rect x="15" y="65" width="66" height="9" rx="4.5" fill={colors.blue500} />
      <Path
        d="M14 36a30 30 0 0 1 8-16m60 16a30 30 0 0 0-8-16"
        stroke={colors.cyan300}
        strokeWidth="3.5"
      />
    </>
  ),
  search: (
    <>
      <Path d="m63 63 17 17" stroke={colors.grey500} strokeWidth="10" />
      <Circle cx="42" cy="42" r="27" fill={colors.white} />
      <Path d="M15 44c9-5 18-4 27 0s18 4 27-2a27 27 0 0 1-54 2Z" fill={colors.cyan300} />
      <Circle cx="42" cy="42" r="27" stroke={colors.blue500} strokeWidth="6" />
      <Path d="M27 33a18 18 0 0 1 10-8" stroke={colors.grey100} strokeWidth="3.5" />
    </>
  ),
  offline: (
    <>
      <Path d="M27 70a17 17 0 0 1-2-33.9 24 24 0 0 1 46.5 2A16 16 0 0 1 70 70Z" {...outlined} />
      <Circle cx="48" cy="67" r="16" fill={colors.yellow} />
      <Path d="m42 61 12 12m0-12L42 73" stroke={colors.blue900} strokeWidth="4" />
    </>
  ),
  error: (
    <>
      <Path d="M45 9c13 15 28 30 28 48a28 28 0 0 1-56 0C17 39 32 24 45 9Z" {...outlined} />
      <Path d="M21 57c8-5 16-4 24 0s16 4 24-1a24 24 0 1 1-48 1Z" fill={colors.cyan400} />
      <Circle cx="71" cy="72" r="14" fill={colors.red} />
      <Path d="M71 65v8m0 6.4v.1" stroke={colors.white} strokeWidth="4" />
    </>
  ),
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

type Props = ArtProps & {name: IllustrationName};

export function Illustration({name, size}: Props) {
  return (
    <ArtCanvas size={size}>
      <G strokeLinecap="round" strokeLinejoin="round">
        {ILLUSTRATIONS[name]}
      </G>
    </ArtCanvas>
  );
}
