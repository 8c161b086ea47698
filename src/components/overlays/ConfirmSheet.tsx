import {Button} from '../controls/Button';
import {ActionHint} from '../feedback/ActionHint';
import {Sheet, type SheetProps} from './Sheet';

type Props = SheetProps & {
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  variant?: 'danger' | 'primary';
  isBusy?: boolean;
  /** Disables the confirm button and is shown under it. */
  disabledReason?: string;
};

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  variant = 'danger',
  isBusy,
  disabledReason,
  children,
  ...sheetProps
}: Props) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button
        variant={variant}
        label={confirmLabel}
        isBusy={isBusy}
        isDisabled={disabledReason !== undefined}
        onPress={onConfirm}
      />
      {disabledReason !== undefined && <ActionHint message={disabledReason} />}
      <Button variant="secondary" label={cancelLabel} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
