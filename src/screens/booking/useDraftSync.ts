import {useEffect} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useAppNavigation} from '../../hooks/useAppNavigation';

/** Keeps a step's `form` and its part of the booking draft, `draftValues`, equal. */
export function useDraftSync<Values extends FieldValues, Output>(
  {reset, subscribe}: UseFormReturn<Values, unknown, Output>,
  draftValues: NoInfer<Values>,
  persistValues: (values: NoInfer<Values>, changedFieldName?: string) => void,
): void {
  const navigation = useAppNavigation();

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback({type, name, values}) {
          if (type === 'change') {
            persistValues(values, name);
          }
        },
      }),
    [subscribe, persistValues],
  );

  // Change on the review step edits the draft in a second instance of the screen.
  useEffect(
    () => navigation.addListener('focus', () => reset(draftValues)),
    [navigation, reset, draftValues],
  );
}
