import { addressSchema, getDefaultLocationName } from '@pinfold/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField, type FormFieldProps } from './FormTextField';

export function NameField(fieldProps: FormFieldProps): ReactElement {
  const [addressText, latitude, longitude] = useWatch({
    control: fieldProps.form.control,
    name: ['address', 'latitude', 'longitude'],
  });
  const address = addressSchema.safeParse(addressText).data ?? null;

  return (
    <FormTextField
      name="name"
      label="Name"
      placeholder={getDefaultLocationName({ address, latitude, longitude })}
      // Android would wrap a long placeholder.
      numberOfLines={1}
      autoCapitalize="words"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
