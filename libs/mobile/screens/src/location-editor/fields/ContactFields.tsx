import type { ReactElement } from 'react';
import { FormTextField, type FormFieldProps } from './FormTextField';

export function ContactFields(fieldProps: FormFieldProps): ReactElement {
  const { focusField } = fieldProps.fieldFocus;

  return (
    <>
      <FormTextField
        name="homepage"
        label="Website"
        placeholder="example.com"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField('phone')}
        {...fieldProps}
      />
      <FormTextField
        name="phone"
        label="Phone"
        placeholder="Number, with country code"
        keyboardType="phone-pad"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField('email')}
        {...fieldProps}
      />
      <FormTextField
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        {...fieldProps}
      />
    </>
  );
}
