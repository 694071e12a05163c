import { Notice, spacing, TextButton, useColors } from '@pinfold/ui';
import MapPin from 'lucide-react-native/icons/map-pin';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FormTextField, type FormFieldProps } from './FormTextField';
import { useAddressLookup } from './useAddressLookup';

const NOTICE_BY_STATUS = {
  idle: null,
  loading: null,
  notFound: { title: 'No address found here', detail: 'Move the pin, or type one.' },
  offline: {
    glyph: WifiOff,
    title: 'Search needs a connection',
    detail: 'You can type the address, or add it later.',
  },
  unavailable: {
    title: 'Address search isn’t available',
    detail: 'Try again in a moment, or type the address.',
  },
};

export function AddressField(fieldProps: FormFieldProps): ReactElement {
  const { form } = fieldProps;
  const colors = useColors();
  const [addressText, latitude, longitude] = useWatch({
    control: form.control,
    name: ['address', 'latitude', 'longitude'],
  });
  const lookup = useAddressLookup({ latitude, longitude });
  const { foundAddress } = lookup;
  const isLoading = lookup.status === 'loading';
  const notice = NOTICE_BY_STATUS[lookup.status];

  function applyAddress(address: string): void {
    form.setValue('address', address, { shouldDirty: true, shouldValidate: true });
    lookup.resetLookup();
  }

  // A response fills only an empty field. Beside typed text it becomes a suggestion.
  async function findAddress(): Promise<void> {
    const address = await lookup.findAddress();
    if (address !== null && form.getValues('address').trim() === '') {
      applyAddress(address);
    }
  }

  return (
    <View style={styles.field}>
      <FormTextField
        name="address"
        label="Address"
        placeholder="Street, town"
        autoCapitalize="words"
        returnKeyType="done"
        accessory={
          isLoading && <ActivityIndicator aria-label="Finding the address" color={colors.primary} />
        }
        {...fieldProps}
      />
      <View style={styles.findButton}>
        <TextButton label="Find address" isSmall isDisabled={isLoading} onPress={findAddress} />
      </View>
      {notice && <Notice tone="warning" {...notice} />}
      {foundAddress !== undefined && foundAddress !== addressText && (
        <Notice
          tone="primary"
          glyph={MapPin}
          title="At the pin"
          detail={foundAddress}
          action={{ label: 'Use', onPress: () => applyAddress(foundAddress) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding holds the part of the button's touch target that is above the label's line.
  field: { gap: 6, marginTop: -spacing.md, paddingTop: spacing.md },
  findButton: { position: 'absolute', top: 0, right: 0 },
});
