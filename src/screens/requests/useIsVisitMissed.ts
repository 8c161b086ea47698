import {isModifiableStatus, type ServiceRequest} from '@permea/domain';
import {useNow} from '../../hooks/useClock';

/** Whether the request's slot ended before work started. */
export function useIsVisitMissed({status, slotEnd}: ServiceRequest): boolean {
  const nowMs = useNow();
  return isModifiableStatus(status) && slotEnd <= nowMs;
}
