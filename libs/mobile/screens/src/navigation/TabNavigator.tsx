import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CategoriesScreen } from '../categories/CategoriesScreen';
import { FavoritesScreen } from '../favorites/FavoritesScreen';
import { useImportLinks } from '../import/useImportLinks';
import { LastAddedScreen } from '../last-added/LastAddedScreen';
import { MapScreen } from '../map/MapScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { useUnreadableRecordsSnackbar } from '../settings/unreadableRecords';
import { useSyncNotices } from '../sync-status/useSyncNotices';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

/** The bottom of the stack. It is always mounted, so it also hosts the app-wide listeners. */
export function TabNavigator(): ReactElement {
  useImportLinks();
  useSyncNotices();
  useUnreadableRecordsSnackbar();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Categories" component={CategoriesScreen} />
      <Tabs.Screen name="Favorites" component={FavoritesScreen} />
      <Tabs.Screen name="LastAdded" component={LastAddedScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
