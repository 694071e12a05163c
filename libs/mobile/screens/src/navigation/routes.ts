import type { Coordinates, CoverFile, LocationSource } from '@pinfold/domain';
import type { LocationInput } from '@pinfold/features/catalog';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** What a way of adding a location passes to the editor. Its text is not validated yet. */
export type LocationDraft = Partial<LocationInput> & Coordinates & { source: LocationSource };

export type MapTarget =
  { kind: 'location'; locationId: string } | { kind: 'category'; categoryId: string | null };

export type TabParamList = {
  Map: { target?: MapTarget } | undefined;
  Categories: undefined;
  Favorites: undefined;
  LastAdded: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  AddressSearch: { query: string } | undefined;
  CoordinateEntry: undefined;
  PinPlacement: { source: LocationSource; cover: CoverFile | null };
  LocationEditor: { locationId: string } | { draft: LocationDraft };
  LocationDetail: { locationId: string };
  CoverViewer: { locationId: string };
  CategoryLocations: { categoryId: string | null };
  /** The caller chooses a new category's id, so that it can select the category once it exists. */
  CategoryEditor: { categoryId: string } | { newCategoryId: string; name?: string };
  Import: { fragment: string };
  SignIn: undefined;
  SignInCode: { email: string };
  Account: undefined;
  Privacy: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}
