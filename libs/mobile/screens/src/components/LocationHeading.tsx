import type { LocationFields } from '@pinfold/domain';
import { spacing, Text } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

// A longer name would fill a phone's screen at the title size.
const MAX_TITLE_LENGTH = 48;

interface LocationHeadingProps {
  location: Pick<LocationFields, 'name' | 'address'>;
}

export function LocationHeading({ location }: LocationHeadingProps): ReactElement {
  const variant = location.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title';

  return (
    <View style={styles.heading}>
      <Text role="heading" variant={variant} selectable>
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
