import {isVisitMissed, type ServiceRequest} from '@permea/domain';
import {useNow} from '../../hooks/useClock';

export function useIsVisitMissed(request: ServiceRequest): boolean {
  return isVisitMissed(request, useNow());
}
