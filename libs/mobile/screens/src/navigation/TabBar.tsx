import { BottomBar, BottomBarItem, type Glyph } from '@pinfold/ui';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapGlyph from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import { useLayoutEffect, type ReactElement } from 'react';
import type { TabParamList } from './routes';

const TAB_BY_ROUTE_NAME: Record<keyof TabParamList, { label: string; glyph: Glyph }> = {
  Map: { label: 'Map', glyph: MapGlyph },
  Categories: { label: 'Categories', glyph: LayoutGrid },
  Favorites: { label: 'Favourites', glyph: Heart },
  LastAdded: { label: 'Last Added', glyph: Clock },
  Settings: { label: 'Settings', glyph: Settings },
};

const HIDDEN_TAB_BAR_STYLE = { display: 'none' } as const;

/** Has no effect on a screen that is not a tab. */
export function useHiddenTabBar(isHidden: boolean): void {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isHidden ? HIDDEN_TAB_BAR_STYLE : undefined });
  }, [navigation, isHidden]);
}

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement | null {
  const selectedKey = state.routes[state.index]?.key ?? '';
  if (descriptors[selectedKey]?.options.tabBarStyle === HIDDEN_TAB_BAR_STYLE) {
    return null;
  }

  function selectTab(key: string, name: string): void {
    // Lists scroll to their top on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <BottomBar role="tablist">
      {state.routes.map(({ key, name }) => (
        <BottomBarItem
          key={key}
          role="tab"
          aria-selected={key === selectedKey}
          color={key === selectedKey ? 'primary' : 'textSecondary'}
          onPress={() => selectTab(key, name)}
          {...TAB_BY_ROUTE_NAME[name as keyof TabParamList]}
        />
      ))}
    </BottomBar>
  );
}
