import { useNetworkState } from '@pinfold/features/app';
import {
  EmptyState,
  KeyboardPadding,
  LoadingState,
  Screen,
  spacing,
  useScreenLayout,
} from '@pinfold/ui';
import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation, type StackScreenProps } from '../navigation/routes';
import { SearchBar } from '../search/SearchBar';
import { AddressResults } from './AddressResults';
import { AddressSearchFailure } from './AddressSearchFailure';
import { useAddressSearch, type AddressSearchState } from './useAddressSearch';

export function AddressSearchScreen({ route }: StackScreenProps<'AddressSearch'>): ReactElement {
  const initialText = route.params?.query ?? '';
  const { text, state, changeText, searchNow } = useAddressSearch(initialText);
  const { gutter } = useScreenLayout();
  const { bottom } = useSafeAreaInsets();

  return (
    <Screen>
      <SearchBar
        autoFocus={initialText === ''}
        label="Address or landmark"
        query={text}
        onQueryChange={changeText}
        onSubmitEditing={searchNow}
      />
      {/* Padding, unlike the keyboard insets of `ScreenScrollView`, centers a message above the keyboard. */}
      <KeyboardPadding>
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            flexGrow: 1,
            paddingHorizontal: gutter,
            paddingBottom: bottom + spacing.xl,
          }}
        >
          <SearchOutcome state={state} onRetry={searchNow} />
        </ScrollView>
      </KeyboardPadding>
    </Screen>
  );
}

interface SearchOutcomeProps {
  state: AddressSearchState;
  onRetry: () => void;
}

function SearchOutcome({ state, onRetry }: SearchOutcomeProps): ReactElement {
  const navigation = useAppNavigation();
  const { isOnline } = useNetworkState();
  const coordinatesAction = {
    label: 'Enter coordinates',
    onPress: () => navigation.navigate('CoordinateEntry'),
  };

  if (state.status === 'idle') {
    return (
      <EmptyState
        glyph={Globe}
        title="Find an address"
        description="Type a street, shop or landmark, with its town. What you type is looked up online."
      />
    );
  }
  if (state.status === 'failed') {
    const action = isOnline ? { label: 'Try again', onPress: onRetry } : coordinatesAction;
    return (
      <AddressSearchFailure
        error={state.error}
        action={state.error === 'tooLong' ? undefined : action}
      />
    );
  }
  if (state.results.length > 0) {
    return <AddressResults results={state.results} isUpdating={state.status === 'loading'} />;
  }
  if (state.status === 'loading') {
    return <LoadingState label="Searching…" />;
  }
  return (
    <EmptyState
      glyph={SearchX}
      title="No addresses found"
      description="Check the spelling, or add the town or country."
      action={coordinatesAction}
    />
  );
}
