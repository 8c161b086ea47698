import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {useAction, type Action, type ErrorHandlers} from '../../hooks/useAction';
import {AppError} from '../../services/errors';
import {useConnectionStore} from '../../store/connectionStore';

/** Like `useAction`, but fails with `offline` at once: a callable would report a server error. */
export function useAuthAction(
  action: () => Promise<unknown>,
  errorHandlers?: ErrorHandlers,
): Action<[]> {
  return useAction(async () => {
    // Read on each run, because a toast's Retry calls the action of an earlier render.
    if (!useConnectionStore.getState().isNetworkConnected) {
      throw new AppError('offline', 'isNetworkConnected is false');
    }
    await action();
  }, errorHandlers);
}

/** Returns an error handler that shows its message under the field `name`. */
export function createFieldErrorHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  name: FieldPath<Values>,
): (message: string) => void {
  return message => form.setError(name, {message}, {shouldFocus: true});
}
