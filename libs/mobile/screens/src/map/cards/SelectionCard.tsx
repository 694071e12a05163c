import { createThemedStyles, durations, radii, shadows, spacing } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import type { LocationDraft } from '../../navigation/routes';
import type { MapSelection } from '../useMapSelection';
import { LocationPreview } from './LocationPreview';
import { PointOfInterestPreview } from './PointOfInterestPreview';
import { CoincidentLocationList } from './CoincidentLocationList';

interface SelectionCardProps extends Pick<ViewProps, 'onLayout'> {
  selection: MapSelection;
  onDraftOpen: (draft: LocationDraft) => void;
}

export function SelectionCard({
  selection: { location, coincidentLocations, pointOfInterest, setSelection, clearSelection },
  onDraftOpen,
  onLayout,
}: SelectionCardProps): ReactElement {
  const styles = useStyles();

  return (
    <View onLayout={onLayout} onAccessibilityEscape={clearSelection} style={styles.frame}>
      <Animated.View entering={FadeInDown.duration(durations.medium)} style={styles.card}>
        {location && <LocationPreview location={location} />}
        {coincidentLocations && (
          <CoincidentLocationList
            locations={coincidentLocations}
            onLocationPress={(locationId) => setSelection({ kind: 'location', locationId })}
            onClose={clearSelection}
          />
        )}
        {pointOfInterest && (
          <PointOfInterestPreview
            pointOfInterest={pointOfInterest}
            onAdd={onDraftOpen}
            onClose={clearSelection}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexShrink: 1, marginHorizontal: spacing.md, marginBottom: spacing.md },
  card: {
    flexShrink: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
