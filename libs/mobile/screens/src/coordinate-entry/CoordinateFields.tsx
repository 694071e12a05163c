import type { Axis, CoordinateFormat } from '@pinfold/domain';
import { Button, FieldError, spacing, TextField, type TextFieldProps } from '@pinfold/ui';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type KeyboardTypeOptions, type TextInput } from 'react-native';
import { CoordinateFormatControl } from '../components/CoordinateFormatControl';
import { EXAMPLES_BY_FORMAT } from './coordinateForm';
import type { CoordinateForm } from './useCoordinateForm';

// `decimal-pad` has no minus sign, nor has `numeric` on iOS. `visible-password` has digits and letters.
const KEYBOARD_TYPE_BY_FORMAT: Record<CoordinateFormat, KeyboardTypeOptions> =
  Platform.OS === 'android'
    ? { decimal: 'numeric', dms: 'visible-password' }
    : { decimal: 'numbers-and-punctuation', dms: 'numbers-and-punctuation' };

interface CoordinateFieldsProps {
  form: CoordinateForm;
  hasAutoFocus?: boolean;
}

export function CoordinateFields({ form, hasAutoFocus }: CoordinateFieldsProps): ReactElement {
  const longitudeInput = useRef<TextInput>(null);
  const { format } = form.values;

  function getFieldProps(axis: Axis): Omit<TextFieldProps, 'label'> {
    return {
      value: form.values[axis],
      errorMessage: form.getError(axis),
      placeholder: `e.g. ${EXAMPLES_BY_FORMAT[format][axis]}`,
      keyboardType: KEYBOARD_TYPE_BY_FORMAT[format],
      autoComplete: 'off',
      autoCorrect: false,
      onChangeText: (text) => form.changeText(axis, text),
      onBlur: () => form.finishEditing(axis),
    };
  }

  return (
    <View style={styles.fields}>
      <CoordinateFormatControl format={format} onChange={form.changeFormat} />
      <TextField
        label="Latitude"
        autoFocus={hasAutoFocus}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => longitudeInput.current?.focus()}
        {...getFieldProps('latitude')}
      />
      <TextField
        ref={longitudeInput}
        label="Longitude"
        returnKeyType="done"
        {...getFieldProps('longitude')}
      />
      <View style={styles.paste}>
        <Button
          label="Paste coordinates or a map link"
          variant="tonal"
          glyph={ClipboardPaste}
          onPress={form.pasteFromClipboard}
        />
        {form.pasteError !== null && <FieldError message={form.pasteError} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg }, paste: { gap: spacing.sm } });
