import { useServices, type PositionErrorCode } from '@pinfold/services';
import { Button, IconTile, Sheet, sizes, type SheetVisibility } from '@pinfold/ui';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { POSITION_ERROR_TEXTS } from './positionErrors';

export function PositionErrorTile(): ReactElement {
  return <IconTile glyph={LocateOff} size={sizes.sheetTile} tone="warning" />;
}

interface PositionErrorSheetProps extends SheetVisibility {
  errorCode: PositionErrorCode | undefined;
}

export function PositionErrorSheet({
  errorCode,
  ...visibility
}: PositionErrorSheetProps): ReactElement | null {
  const { permissions } = useServices();

  if (errorCode === undefined) {
    return null;
  }
  return (
    <Sheet
      illustration={<PositionErrorTile />}
      {...POSITION_ERROR_TEXTS[errorCode]}
      {...visibility}
    >
      {(closeSheet) => (
        <>
          {errorCode === 'denied' && (
            <Button
              label="Open Settings"
              onPress={() => closeSheet(permissions.openSystemSettings)}
            />
          )}
          <Button label="Close" variant="neutral" onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}
