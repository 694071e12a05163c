import { durations, ScreenFocusContext, useColors } from '@pinfold/ui';
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AccountScreen } from '../account/AccountScreen';
import { AddressSearchScreen } from '../address-search/AddressSearchScreen';
import { CategoryEditorScreen } from '../category-editor/CategoryEditorScreen';
import { CategoryLocationsScreen } from '../category-locations/CategoryLocationsScreen';
import { CoordinateEntryScreen } from '../coordinate-entry/CoordinateEntryScreen';
import { CoverViewerScreen } from '../cover-viewer/CoverViewerScreen';
import { ImportScreen } from '../import/ImportScreen';
import { LocationDetailScreen } from '../location-detail/LocationDetailScreen';
import { LocationEditorScreen } from '../location-editor/LocationEditorScreen';
import { PinPlacementScreen } from '../pin-placement/PinPlacementScreen';
import { PrivacyScreen } from '../privacy/PrivacyScreen';
import { SearchScreen } from '../search/SearchScreen';
import { SignInCodeScreen } from '../sign-in/SignInCodeScreen';
import { SignInScreen } from '../sign-in/SignInScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

// iOS 26 would otherwise take a rightward pan of a map or a photo for the back gesture.
const EDGE_GESTURE_OPTIONS = { fullScreenGestureEnabled: false };
const FADE_OPTIONS = { animation: 'fade', animationDuration: durations.medium } as const;

function ScreenFocusProvider({ children }: { children: ReactElement }): ReactElement {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

export function RootNavigator(): ReactElement {
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  // Editors are pushed too: on iOS a modal presentation would cover the snackbar.
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...(isMotionReduced && FADE_OPTIONS) }}
        screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Search" component={SearchScreen} options={FADE_OPTIONS} />
        <Stack.Screen name="AddressSearch" component={AddressSearchScreen} />
        <Stack.Screen name="CoordinateEntry" component={CoordinateEntryScreen} />
        <Stack.Screen
          name="PinPlacement"
          component={PinPlacementScreen}
          options={EDGE_GESTURE_OPTIONS}
        />
        <Stack.Screen
          name="LocationEditor"
          component={LocationEditorScreen}
          options={EDGE_GESTURE_OPTIONS}
        />
        <Stack.Screen name="LocationDetail" component={LocationDetailScreen} />
        <Stack.Screen
          name="CoverViewer"
          component={CoverViewerScreen}
          options={{ ...EDGE_GESTURE_OPTIONS, ...FADE_OPTIONS }}
        />
        <Stack.Screen name="CategoryLocations" component={CategoryLocationsScreen} />
        <Stack.Screen name="CategoryEditor" component={CategoryEditorScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
