import {
  COORDINATE_ERROR_MESSAGES,
  parseCoordinatePair,
  type Axis,
  type CoordinateFormat,
  type Coordinates,
} from '@pinfold/domain';
import { useSetting } from '@pinfold/features/settings';
import { useServices } from '@pinfold/services';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  convertFormValues,
  createFormValues,
  distributePair,
  getFieldError,
  getFormCoordinates,
  type CoordinateFormValues,
} from './coordinateForm';

const PASTE_ERROR_MESSAGES = {
  ...COORDINATE_ERROR_MESSAGES,
  empty: 'There’s nothing to paste. Copy coordinates or a map link first.',
};

export interface CoordinateForm {
  values: CoordinateFormValues;
  /** Null unless both coordinates are valid. */
  coordinates: Coordinates | null;
  pasteError: string | null;
  getError: (axis: Axis) => string | undefined;
  changeText: (axis: Axis, text: string) => void;
  finishEditing: (axis: Axis) => void;
  changeFormat: (format: CoordinateFormat) => void;
  pasteFromClipboard: () => Promise<void>;
}

export function useCoordinateForm(initialCoordinates?: Coordinates): CoordinateForm {
  const { clipboard } = useServices();
  const initialFormat = useSetting('coordinateFormat');
  const [values, setValues] = useState(() => createFormValues(initialFormat, initialCoordinates));
  const [isTouchedByAxis, setIsTouchedByAxis] = useState({ latitude: false, longitude: false });
  const [pasteError, setPasteError] = useState<string | null>(null);

  function changeText(axis: Axis, text: string): void {
    const editedValues = { ...values, [axis]: text };
    // TextInput has no paste event. A pair that is being typed stays in its field until blur.
    const isPasted = Math.abs(text.length - values[axis].length) > 1;
    setValues(isPasted ? distributePair(editedValues, axis) : editedValues);
    setIsTouchedByAxis((current) => ({ ...current, [axis]: false }));
    setPasteError(null);
  }

  function finishEditing(axis: Axis): void {
    setValues((current) => distributePair(current, axis));
    setIsTouchedByAxis((current) => ({ ...current, [axis]: true }));
  }

  async function pasteFromClipboard(): Promise<void> {
    const result = parseCoordinatePair(await clipboard.readText().catch(() => ''));
    setPasteError(result.ok ? null : PASTE_ERROR_MESSAGES[result.errorCode]);
    if (result.ok) {
      setValues(({ format }) => createFormValues(format, result.coordinates));
    }
    // The keyboard would cover the pin or the error.
    Keyboard.dismiss();
  }

  return {
    values,
    coordinates: getFormCoordinates(values),
    pasteError,
    getError: (axis) => getFieldError(values, axis, isTouchedByAxis[axis]),
    changeText,
    finishEditing,
    changeFormat: (format) => setValues((current) => convertFormValues(current, format)),
    pasteFromClipboard,
  };
}
