import {Path, Rect} from 'react-native-svg';
import {artworkColors as colors} from '../../theme/colors';
import {ArtCanvas, type ArtProps} from './ArtCanvas';

export function LogoArt({size}: ArtProps) {
  return (
    <ArtCanvas size={size}>
      <Rect width="96" height="96" rx="24" fill={colors.blue600} />
      <Path d="M48 16c11 13 24 26 24 41a24 24 0 0 1-48 0c0-15 13-28 24-41Z" fill={colors.white} />
      <Path d="M24.1 55c8-6 15-4 23.9 0s16 5 23.9-1a24 24 0 1 1-47.8 1Z" fill={colors.cyan300} />
      <Path
        d="M26.2 67c7-3 14-1.5 21.8.5s15 1.5 22.8-3a24 24 0 0 1-44.6 2.5Z"
        fill={colors.cyan400}
      />
    </ArtCanvas>
  );
}
