import { STREET_ZOOM } from '@pinfold/domain';
import { useCoverDraft } from '@pinfold/features/capture';
import { useServices } from '@pinfold/services';
import { Screen, TextButton, TopBar, useThemeScheme } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscardSheet, useDiscardGuard } from '../components/DiscardSheet';
import { useScreenRemoval } from '../location-editor/useScreenRemoval';
import type { StackScreenProps } from '../navigation/routes';
import { PlacementOverlay } from './PlacementOverlay';
import { PlacementPanel } from './PlacementPanel';
import { usePlacementCamera } from './usePlacementCamera';

/** The user moves the map under a fixed pin, for a capture that has no position. */
export function PinPlacementScreen({
  route,
  navigation,
}: StackScreenProps<'PinPlacement'>): ReactElement {
  const { source, cover } = route.params;
  const { MapView } = useServices();
  const colorScheme = useThemeScheme();
  const { mapRef, initialCamera, camera, isZoomedOut, setCamera, movePin } = usePlacementCamera();
  const [, coverDraft] = useCoverDraft(cover);
  // A library photo is still in the library afterwards, so only a camera picture can be lost.
  const guard = useDiscardGuard(source === 'camera');
  useScreenRemoval(coverDraft.close);

  function openEditor(): void {
    coverDraft.releaseCover();
    guard.allowExit();
    navigation.replace('LocationEditor', { draft: { ...camera.center, source, cover } });
  }

  return (
    <Screen>
      <TopBar
        title="Place the pin"
        leading={<TextButton label="Cancel" onPress={navigation.goBack} />}
      />
      <View style={styles.mapArea}>
        <MapView
          ref={mapRef}
          accessibilityLabel="Map for placing the pin"
          initialCamera={initialCamera}
          colorScheme={colorScheme}
          isInteractive
          onCameraChange={setCamera}
          onPress={movePin}
          onLongPress={movePin}
          style={StyleSheet.absoluteFill}
        />
        <PlacementOverlay
          coordinates={camera.center}
          onChange={(position) => movePin(position, Math.max(camera.zoom, STREET_ZOOM))}
        />
      </View>
      <PlacementPanel
        cover={cover}
        isZoomedOut={isZoomedOut}
        onZoomIn={() => movePin(camera.center)}
        onConfirm={openEditor}
      />
      <DiscardSheet title="Discard this picture?" guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ mapArea: { flex: 1 } });
