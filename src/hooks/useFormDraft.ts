import {useEffect, useLayoutEffect, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import type * as z from 'zod';
import {persistDraft, readDraft, removeDraft} from '../store/draftStore';
import {getChangedValues} from '../utils/getChangedValues';

/**
 * Restores `form` from the draft at `draftKey` and persists each edit. Only
 * changed fields are stored, so a restored draft does not revert the others.
 * `draftSchema` checks types only, since a draft may be incomplete or invalid.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  draftKey: string,
  draftSchema: z.ZodType<Partial<Values>>,
): {isDraftRestored: boolean} {
  const {getValues, reset, subscribe} = form;
  const [defaultValues] = useState<Values>(() => JSON.parse(JSON.stringify(getValues())));
  const [restoredDraft] = useState(() => readDraft(draftKey, draftSchema));

  useLayoutEffect(() => {
    if (restoredDraft !== undefined) {
      reset({...defaultValues, ...restoredDraft}, {keepDefaultValues: true});
    }
  }, [reset, defaultValues, restoredDraft]);

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback({values}) {
          const changedValues = getChangedValues(values, defaultValues);
          if (Object.keys(changedValues).length > 0) {
            persistDraft(draftKey, changedValues);
          } else {
            removeDraft(draftKey);
          }
        },
      }),
    [subscribe, defaultValues, draftKey],
  );

  return {isDraftRestored: restoredDraft !== undefined};
}
