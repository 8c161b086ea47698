import type {ReactNode} from 'react';
import ContentLoader, {Rect} from 'react-content-loader/native';
import {useIsReduceMotionEnabled} from '../../hooks/useIsReduceMotionEnabled';
import {radius} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {Card} from '../display/Card';

type ShimmerProps = {height: number; children: ReactNode};

/** Fills the shapes in `children` with the loading animation. */
export function Shimmer({height, children}: ShimmerProps) {
  const {colors} = useTheme();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  return (
    <ContentLoader
      width="100%"
      height={height}
      animate={!isReduceMotionEnabled}
      backgroundColor={colors.border}
      foregroundColor={colors.surfaceInset}
    >
      {children}
    </ContentLoader>
  );
}

/** Stands for a gradient card, a button or another solid block. */
export function BlockSkeleton({height}: {height: number}) {
  return (
    <Shimmer height={height}>
      <Rect width="100%" height={height} rx={radius.card} />
    </Shimmer>
  );
}

type RowSkeletonProps = {tileSize: number};

function RowSkeleton({tileSize}: RowSkeletonProps) {
  const height = Math.max(tileSize, 36);
  const textX = tileSize === 0 ? 0 : tileSize + 12;
  return (
    <Shimmer height={height}>
      <Rect width={tileSize} height={tileSize} rx={radius.input} />
      <Rect x={textX} y={height / 2 - 16} width="42%" height={14} rx={7} />
      <Rect x={textX} y={height / 2 + 6} width="62%" height={10} rx={5} />
    </Shimmer>
  );
}

type ListSkeletonProps = {rowCount: number; /** 0 for rows without a tile. */ tileSize?: number};

/** Stands for a `ListCard`. */
export function ListCardSkeleton({rowCount, tileSize = 44}: ListSkeletonProps) {
  return (
    <Card>
      {Array.from({length: rowCount}, (_, index) => (
        <RowSkeleton key={index} tileSize={tileSize} />
      ))}
    </Card>
  );
}

/** Stands for a list with one card per row. */
export function CardsSkeleton({rowCount, tileSize}: ListSkeletonProps) {
  return Array.from({length: rowCount}, (_, index) => (
    <ListCardSkeleton key={index} rowCount={1} tileSize={tileSize} />
  ));
}
