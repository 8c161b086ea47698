import {getZonedTime, type Slot} from '@permea/domain';
import {useMemo} from 'react';
import {useCachedQuery, type QueryResult} from '../../hooks/useCachedQuery';
import {useToday} from '../../hooks/useClock';
import {useTimeZone} from '../../hooks/useProvider';
import {getSlotsQuery} from '../../services/queries/definitions';

/** Returns the slots from today to the end of the booking window, earliest first. */
export function useSlots(): QueryResult<Slot[]> {
  const dayStartMs = getZonedTime(useToday(), '00:00', useTimeZone());
  return useCachedQuery(useMemo(() => getSlotsQuery(dayStartMs), [dayStartMs]));
}
