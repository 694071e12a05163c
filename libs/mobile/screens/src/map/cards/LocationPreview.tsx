import { buildRouteUrl, type Location } from '@pinfold/domain';
import { useDisplayCategory } from '@pinfold/features/catalog';
import {
  Button,
  CategoryBadge,
  Icon,
  spacing,
  Text,
  Touchable,
  useAnnouncement,
  useIsCompactWidth,
} from '@pinfold/ui';
import Heart from 'lucide-react-native/icons/heart';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LocationThumbnail } from '../../components/LocationThumbnail';
import { useLocationSubtitle } from '../../hooks/useLocationSubtitle';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useToggleFavorite } from '../../hooks/useToggleFavorite';
import { useAppNavigation } from '../../navigation/routes';
import { cardStyles, MIN_PICTURE_CARD_WIDTH } from './cardStyles';

export function LocationPreview({ location }: { location: Location }): ReactElement {
  const navigation = useAppNavigation();
  const category = useDisplayCategory(location.categoryId);
  const subtitle = useLocationSubtitle(location);
  const toggleFavorite = useToggleFavorite(location);
  const openUrl = useOpenUrl();
  const { name, isFavorite } = location;
  const hasPicture = !useIsCompactWidth(MIN_PICTURE_CARD_WIDTH);
  useAnnouncement(`${name} selected`);

  function openDetail(): void {
    navigation.navigate('LocationDetail', { locationId: location.id });
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={cardStyles.content}>
      <View style={cardStyles.summary}>
        <Touchable onPress={openDetail} style={[cardStyles.summary, cardStyles.text]}>
          {hasPicture && (
            <LocationThumbnail location={location} size={76} hasCategoryBadge={false} />
          )}
          <View style={cardStyles.text}>
            <Text variant="heading" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
              {subtitle}
            </Text>
            <CategoryBadge category={category} />
          </View>
        </Touchable>
        <Touchable
          role="switch"
          aria-label="Favourite"
          aria-checked={isFavorite}
          onPress={toggleFavorite}
          style={cardStyles.cornerButton}
        >
          <Icon
            glyph={Heart}
            size={24}
            color={isFavorite ? 'favorite' : 'textSecondary'}
            isFilled={isFavorite}
          />
        </Touchable>
      </View>
      <View style={styles.actions}>
        <Button
          label="Route"
          glyph={Navigation}
          onPress={() => openUrl(buildRouteUrl(location))}
          style={styles.action}
        />
        <Button label="Details" variant="tonal" onPress={openDetail} style={styles.action} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginBottom: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, minHeight: 44, paddingHorizontal: spacing.sm },
});
