import type {StatusEvent} from '@permea/domain';
import type {TFunction} from 'i18next';

type EventContext = {isFirstEvent: boolean; cancelReason: string | undefined};

export type EventDescription = {title: string; lines: string[]};

/** Returns the timeline text of `event`. Its `note` replaces the default text of its status. */
export function describeStatusEvent(
  t: TFunction,
  event: StatusEvent,
  {isFirstEvent, cancelReason}: EventContext,
): EventDescription {
  const {status, by, note} = event;
  const title = t(`common.requestStatuses.${status}`);

  if (status === 'cancelled') {
    return {title, lines: describeCancellation(t, event, cancelReason)};
  }
  if (status !== 'requested') {
    return {title, lines: [note || t(`requests.timeline.defaultNotes.${status}`)]};
  }
  if (isFirstEvent) {
    return {title, lines: [note || t(`requests.timeline.${by}.booked`)]};
  }
  // Only a reschedule returns a request to `requested`.
  return {
    title: t('requests.timeline.rescheduled'),
    lines: [note || t(`requests.timeline.${by}.rescheduled`)],
  };
}

/** The back office may store its reason in `cancelReason`, in `note` or in both. */
function describeCancellation(
  t: TFunction,
  {by, note}: StatusEvent,
  cancelReason: string | undefined,
): string[] {
  const reason = cancelReason || note;
  const lines: string[] = [t(`requests.timeline.${by}.cancelled`)];
  if (reason) {
    lines.push(t('requests.timeline.reason', {reason}));
  }
  if (note && note !== reason) {
    lines.push(note);
  }
  return lines;
}
