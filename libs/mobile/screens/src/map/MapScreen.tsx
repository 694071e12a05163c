import type { Coordinates } from '@pinfold/domain';
import { useServices } from '@pinfold/services';
import { spacing, useScreenLayout, useSnackbarHeight, useThemeScheme } from '@pinfold/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import type { LocationDraft, TabScreenProps } from '../navigation/routes';
import { SelectionCard } from './cards/SelectionCard';
import { LocationMarkers } from './LocationMarkers';
import { MapControls } from './MapControls';
import { MapHeader } from './MapHeader';
import { DraftMarker, PositionMarker } from './markers';
import { SidePanel } from './SidePanel';
import { useDraftPin } from './useDraftPin';
import { useFirstFit } from './useFirstFit';
import { useMapActions } from './useMapActions';
import { useMapCamera } from './useMapCamera';
import { useMapCatalog } from './useMapCatalog';
import { useMapLayout } from './useMapLayout';
import { useMapSelection } from './useMapSelection';
import { useRevealNewLocation } from './useRevealNewLocation';

export function MapScreen({ route, navigation }: TabScreenProps<'Map'>): ReactElement {
  const { MapView, haptics } = useServices();
  const colorScheme = useThemeScheme();
  const { isTablet } = useScreenLayout();
  const { right } = useSafeAreaInsets();
  const snackbarHeight = useSnackbarHeight();
  const snackbarInset = snackbarHeight === 0 ? 0 : snackbarHeight + spacing.md;
  const layout = useMapLayout();
  const catalog = useMapCatalog();
  const selection = useMapSelection(catalog);
  const cameraControl = useMapCamera(catalog, layout.frame);
  const { showTarget, showPosition, openCluster } = useMapActions(
    catalog,
    selection,
    cameraControl,
    layout,
  );
  const { draftPosition, openDraft } = useDraftPin();
  const [userPosition, setUserPosition] = useState<Coordinates | null>(null);
  useRevealNewLocation(cameraControl, layout.frame);
  useFirstFit(catalog, cameraControl, layout.frame);
  useBackButton(selection.hasCard, selection.clearSelection);

  const target = route.params?.target;
  useEffect(() => {
    if (target) {
      showTarget(target);
      navigation.setParams({ target: undefined });
    }
  }, [target, showTarget, navigation]);

  function openLocationDraft(draft: LocationDraft): void {
    selection.clearSelection();
    openDraft(draft);
  }

  function handleLongPress(coordinates: Coordinates): void {
    haptics.playLightImpact();
    openLocationDraft({ ...coordinates, source: 'longPress' });
  }

  function handlePositionFound(position: Coordinates): void {
    setUserPosition(position);
    showPosition(position);
  }

  const unsavedPosition = draftPosition ?? selection.pointOfInterest?.coordinates;
  const card = selection.hasCard && (
    <SelectionCard
      selection={selection}
      onDraftOpen={openLocationDraft}
      onLayout={layout.onCardLayout}
    />
  );

  return (
    <View style={styles.screen}>
      {isTablet && (
        <SidePanel bottomInset={snackbarInset} onTargetSelect={showTarget}>
          {card}
        </SidePanel>
      )}
      <View onLayout={layout.onMapLayout} style={styles.map}>
        <MapView
          isInteractive
          accessibilityLabel="Map"
          colorScheme={colorScheme}
          attributionInset={snackbarInset + (card ? layout.frameWithCard.bottomInset : 0)}
          onPress={selection.clearSelection}
          onLongPress={handleLongPress}
          onPointOfInterestPress={(pointOfInterest) =>
            selection.setSelection({ kind: 'pointOfInterest', pointOfInterest })
          }
          style={StyleSheet.absoluteFill}
          {...cameraControl.mapProps}
        >
          <LocationMarkers
            catalog={catalog}
            camera={cameraControl.camera}
            width={layout.frame.width}
            height={layout.frame.height}
            selectedLocation={selection.location}
            onClusterPress={openCluster}
          />
          {userPosition && <PositionMarker coordinates={userPosition} />}
          {unsavedPosition && <DraftMarker coordinates={unsavedPosition} />}
        </MapView>
        <View style={[styles.overlay, { paddingRight: right, paddingBottom: snackbarInset }]}>
          <MapHeader
            catalog={catalog}
            selectedCategory={selection.category}
            onLayout={layout.onHeaderLayout}
          />
          <MapControls
            isHidden={selection.hasCard && !layout.canFitControlsWithCard}
            onPositionFound={handlePositionFound}
          />
          {!isTablet && <View style={styles.cardSlot}>{card}</View>}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  map: { flex: 1 },
  // With large text the card scrolls, and leaves room for its pin.
  cardSlot: { maxHeight: '55%', flexShrink: 1, pointerEvents: 'box-none' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
