import {Circle} from 'react-content-loader/native';
import {Card} from '../../components/display/Card';
import {BlockSkeleton, Shimmer} from '../../components/feedback/Skeleton';
import {Columns} from '../../components/layout/Columns';
import {sizes} from '../../theme/metrics';

const WEEK_COUNT = 5;
const DAYS_PER_WEEK = 7;

export function SlotPickerSkeleton() {
  return (
    <>
      <Card>
        <BlockSkeleton height={sizes.touchTarget} />
        <Shimmer height={WEEK_COUNT * sizes.touchTarget}>
          {Array.from({length: WEEK_COUNT * DAYS_PER_WEEK}, (_, index) => (
            <Circle
              key={index}
              cx={`${(100 * ((index % DAYS_PER_WEEK) + 0.5)) / DAYS_PER_WEEK}%`}
              cy={(Math.floor(index / DAYS_PER_WEEK) + 0.5) * sizes.touchTarget}
              r={16}
            />
          ))}
        </Shimmer>
      </Card>
      <Columns>
        <BlockSkeleton height={sizes.control} />
        <BlockSkeleton height={sizes.control} />
      </Columns>
    </>
  );
}
