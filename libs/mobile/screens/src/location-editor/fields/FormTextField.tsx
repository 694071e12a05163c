import { TextField, type TextFieldProps } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldFocus, TextFieldName } from '../useFieldFocus';
import type { LocationForm } from '../useLocationForm';

export interface FormFieldProps {
  form: LocationForm;
  fieldFocus: FieldFocus;
}

interface FormTextFieldProps extends FormFieldProps, TextFieldProps {
  name: TextFieldName;
}

export function FormTextField({
  form,
  fieldFocus,
  name,
  ...textFieldProps
}: FormTextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });

  function handleChangeText(text: string): void {
    field.onChange(text);
    // The form validates a field only after its first blur, but a prefilled error precedes that.
    if (fieldState.invalid && !fieldState.isTouched) {
      void form.trigger(name);
    }
  }

  return (
    <TextField
      ref={(input) => fieldFocus.registerInput(name, input)}
      value={field.value}
      errorMessage={fieldState.error?.message}
      // Autofill would offer the user's own details, not the location's.
      autoComplete="off"
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
      {...textFieldProps}
    />
  );
}
