import type { LocationFields } from '@pinfold/domain';
import { spacing, Text } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface LocationHeadingProps {
  location: Pick<LocationFields, 'name' | 'address'>;
}

export function LocationHeading({ location }: LocationHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" selectable>
        {location.name}
      </Text>
      {location.address !== null && (
        <Text variant="caption" color="textSecondary" selectable>
          {location.address}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
