import {STATUS_SEQUENCE, type RequestStatus} from '@permea/domain';
import {REQUEST_STATUS_STYLES} from './RequestStatusChip';
import {StepBar} from './StepBar';

type Props = {status: RequestStatus; isOnGradient?: boolean};

export function RequestStepBar({status, isOnGradient = false}: Props) {
  return (
    <StepBar
      stepCount={STATUS_SEQUENCE.length}
      completedCount={STATUS_SEQUENCE.indexOf(status) + 1}
      color={isOnGradient ? 'onGradientAccent' : REQUEST_STATUS_STYLES[status].variant}
      trackColor={isOnGradient ? 'onGradientContainer' : 'border'}
    />
  );
}
