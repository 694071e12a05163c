import { useCatalogState, useLocation } from '@pinfold/features/catalog';
import {
  COLORS_BY_SCHEME,
  EmptyState,
  IconButton,
  spacing,
  ThemeContext,
  useScreenLayout,
} from '@pinfold/ui';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCoverImage } from '../hooks/useCoverImage';
import type { StackScreenProps } from '../navigation/routes';
import { ZoomableImage } from './ZoomableImage';

/** Dark in both color schemes, as photo viewers are. */
export function CoverViewerScreen({
  route,
  navigation,
}: StackScreenProps<'CoverViewer'>): ReactElement {
  const { topInset } = useScreenLayout();
  const { left } = useSafeAreaInsets();
  const closePosition = { top: topInset + spacing.xs, left: left + spacing.lg };

  return (
    <ThemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <View style={styles.screen}>
        <CoverContent locationId={route.params.locationId} onClose={navigation.goBack} />
        <View style={[styles.closeButton, closePosition]}>
          <IconButton label="Close" glyph={X} variant="floating" onPress={navigation.goBack} />
        </View>
      </View>
    </ThemeContext>
  );
}

interface CoverContentProps {
  locationId: string;
  onClose: () => void;
}

function CoverContent({ locationId, onClose }: CoverContentProps): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const location = useLocation(locationId);
  const photoId = location?.coverPhotoId ?? null;
  const photo = useCatalogState(({ photos }) => (photoId ? photos.get(photoId) : undefined));
  const coverImage = useCoverImage(photoId, 'full');

  if (!location || !photo || !coverImage) {
    return (
      <EmptyState
        glyph={ImageOff}
        title="This photo isn’t available"
        description="It may have been changed or removed on another device."
        action={{ label: 'Go back', onPress: onClose }}
      />
    );
  }
  return (
    <ZoomableImage
      // A zoom that suited another image or window size could leave this one off screen.
      key={`${photo.id} ${width} ${height}`}
      label={`Cover photo of ${location.name}`}
      layout={{ viewport: { width, height }, aspectRatio: photo.width / photo.height }}
      {...coverImage}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS_BY_SCHEME.dark.scrim },
  closeButton: { position: 'absolute' },
});
