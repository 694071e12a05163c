import { zodResolver } from '@hookform/resolvers/zod';
import {
  locationFormSchema,
  type LocationFormFields,
  type LocationFormValues,
} from '@pinfold/domain';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

export type LocationForm = UseFormReturn<LocationFormValues, unknown, LocationFormFields>;

export function useLocationForm(defaultValues: LocationFormValues): LocationForm {
  const form = useForm({
    defaultValues,
    resolver: zodResolver(locationFormSchema),
    mode: 'onTouched',
    // `useFieldFocus` does it, and also scrolls the message into view.
    shouldFocusError: false,
  });
  const { trigger } = form;

  // Prefilled text can be invalid, such as a map's phone number with an extension.
  useEffect(() => void trigger(), [trigger]);

  return form;
}
