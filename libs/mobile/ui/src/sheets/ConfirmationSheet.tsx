import type { ReactElement } from 'react';
import { Button, type ButtonVariant } from '../controls';
import { Sheet, type SheetVisibility } from './Sheet';
import type { SheetHeading } from './SheetPanel';

interface ConfirmationSheetProps extends SheetVisibility, SheetHeading {
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
}

export function ConfirmationSheet({
  confirmLabel,
  confirmVariant = 'destructive',
  cancelLabel = 'Cancel',
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {(closeSheet) => (
        <>
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            onPress={() => closeSheet(onConfirm)}
          />
          <Button label={cancelLabel} variant="neutral" onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}
