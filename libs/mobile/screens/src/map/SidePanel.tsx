import { createThemedStyles, KeyboardPadding, Screen, SearchField, spacing } from '@pinfold/ui';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapTarget } from '../navigation/routes';
import { SEARCH_LABEL } from '../search/searchLabel';
import { SearchResults } from '../search/SearchResults';
import { useSearchActions } from '../search/useSearchActions';
import { SIDE_PANEL_WIDTH } from './useMapLayout';

interface SidePanelProps {
  bottomInset: number;
  onTargetSelect: (target: MapTarget) => void;
  /** The selection's card. */
  children: ReactNode;
}

/** On a wide screen, search and the selection's card sit beside the map. */
export function SidePanel({ bottomInset, onTargetSelect, children }: SidePanelProps): ReactElement {
  const styles = useStyles();
  const { left } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const { submitQuery } = useSearchActions(query.trim());

  return (
    <View
      style={[
        styles.panel,
        { width: SIDE_PANEL_WIDTH + left, paddingLeft: left, paddingBottom: bottomInset },
      ]}
    >
      <Screen>
        <View style={styles.field}>
          <SearchField
            variant="prominent"
            label={SEARCH_LABEL}
            query={query}
            onQueryChange={setQuery}
            onSubmitEditing={submitQuery}
          />
        </View>
        <KeyboardPadding>
          {children && <View style={styles.cardSlot}>{children}</View>}
          <View style={styles.results}>
            <SearchResults
              query={query.trim()}
              gutter={spacing.md}
              onTargetSelect={onTargetSelect}
            />
          </View>
        </KeyboardPadding>
      </Screen>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.background,
  },
  field: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  cardSlot: { flexShrink: 1, marginTop: spacing.md, marginBottom: -spacing.sm },
  results: { flex: 1 },
}));
