import type { Coordinates } from '@pinfold/domain';
import { Button, Sheet, type SheetVisibility } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { CoordinateFields } from './CoordinateFields';
import { useCoordinateForm } from './useCoordinateForm';

interface CoordinateSheetFormProps {
  coordinates: Coordinates;
  onSubmit: (coordinates: Coordinates) => void;
}

interface CoordinateSheetProps extends SheetVisibility, CoordinateSheetFormProps {}

export function CoordinateSheet({
  coordinates,
  onSubmit,
  ...visibility
}: CoordinateSheetProps): ReactElement {
  return (
    <Sheet title="Coordinates" {...visibility}>
      {(closeSheet) => (
        <CoordinateSheetForm
          coordinates={coordinates}
          onSubmit={(typedCoordinates) => closeSheet(() => onSubmit(typedCoordinates))}
        />
      )}
    </Sheet>
  );
}

/** Mounted each time the sheet opens, so it starts from the current `coordinates`. */
function CoordinateSheetForm({ coordinates, onSubmit }: CoordinateSheetFormProps): ReactElement {
  const form = useCoordinateForm(coordinates);

  return (
    <>
      <CoordinateFields form={form} />
      <Button
        label="Move the pin"
        isDisabled={form.coordinates === null}
        onPress={() => form.coordinates && onSubmit(form.coordinates)}
      />
    </>
  );
}
