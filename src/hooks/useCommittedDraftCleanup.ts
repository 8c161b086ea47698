import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {removeBookingDraft} from '../store/bookingDraft';
import {useCommittedRequestId} from './useCommittedRequestId';

/** A draft outlives its booking when the app closes before the server's response. */
export function useCommittedDraftCleanup(): void {
  const committedRequestId = useCommittedRequestId();
  useFocusEffect(
    useCallback(() => {
      if (committedRequestId !== undefined) {
        removeBookingDraft();
      }
    }, [committedRequestId]),
  );
}
