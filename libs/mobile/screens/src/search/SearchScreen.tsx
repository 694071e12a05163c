import { KeyboardPadding, Screen, useScreenLayout } from '@pinfold/ui';
import { useState, type ReactElement } from 'react';
import { useShowMap } from '../navigation/useShowMap';
import { SearchBar } from './SearchBar';
import { SEARCH_LABEL } from './searchLabel';
import { SearchResults } from './SearchResults';
import { useSearchActions } from './useSearchActions';

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const { submitQuery } = useSearchActions(query.trim());
  const { gutter } = useScreenLayout();
  const showMap = useShowMap();

  return (
    <Screen>
      <SearchBar
        autoFocus
        label={SEARCH_LABEL}
        placeholder="Places or addresses"
        query={query}
        onQueryChange={setQuery}
        onSubmitEditing={submitQuery}
      />
      <KeyboardPadding>
        <SearchResults query={query.trim()} gutter={gutter} onTargetSelect={showMap} />
      </KeyboardPadding>
    </Screen>
  );
}
