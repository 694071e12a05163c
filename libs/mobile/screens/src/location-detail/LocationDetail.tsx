import type { Location } from '@pinfold/domain';
import { useDisplayCategory } from '@pinfold/features/catalog';
import {
  CategoryBadge,
  createThemedStyles,
  radii,
  shadows,
  spacing,
  Text,
  useCollapsedTitle,
  useScreenLayout,
} from '@pinfold/ui';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContactCard } from '../components/ContactCard';
import { HiddenCategoryNotice } from '../components/HiddenCategoryNotice';
import { LocationHeading } from '../components/LocationHeading';
import { useShowMap } from '../navigation/useShowMap';
import { PendingSyncLabel } from '../sync-status/PendingSyncLabel';
import { DeleteLocationButton } from './DeleteLocationButton';
import { DetailActions } from './DetailActions';
import { DetailBar } from './DetailBar';
import { DetailHeader } from './DetailHeader';

const HEADER_HEIGHT_RATIOS = { phone: 0.275, tablet: 0.42 };
const MIN_HEADER_HEIGHT = 190;

export function LocationDetail({ location }: { location: Location }): ReactElement {
  const styles = useStyles();
  const { gutter, isTablet } = useScreenLayout();
  const { top, bottom } = useSafeAreaInsets();
  const category = useDisplayCategory(location.categoryId);
  const showMap = useShowMap();
  const { height } = useSafeAreaFrame();
  const heightRatio = isTablet ? HEADER_HEIGHT_RATIOS.tablet : HEADER_HEIGHT_RATIOS.phone;
  const headerHeight = Math.max(MIN_HEADER_HEIGHT, Math.round(height * heightRatio));
  const { collapsedTitle, handleScroll } = useCollapsedTitle(
    location.name,
    headerHeight - 3 * radii.sheet,
  );

  return (
    <View style={styles.screen}>
      <DetailBar locationId={location.id} title={collapsedTitle} />
      <ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <DetailHeader location={location} category={category} height={top + headerHeight} />
        <View
          style={[
            styles.content,
            { paddingHorizontal: gutter, paddingBottom: bottom + spacing.lg },
          ]}
        >
          <View style={styles.summary}>
            <View style={styles.badges}>
              <CategoryBadge category={category} />
              <PendingSyncLabel location={location} />
            </View>
            <LocationHeading location={location} />
          </View>
          <DetailActions location={location} />
          <HiddenCategoryNotice category={category} />
          {location.infoText !== null && <Text selectable>{location.infoText}</Text>}
          <ContactCard
            location={location}
            onShowOnMap={() => showMap({ kind: 'location', locationId: location.id })}
          />
          <DeleteLocationButton location={location} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    gap: 14,
    marginTop: -radii.sheet,
    paddingTop: 18,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.topEdge,
  },
  summary: { gap: spacing.xs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
