import {
  cleanSingleLineText,
  COORDINATE_ERROR_MESSAGES,
  formatCoordinates,
  parseCoordinatePair,
  type CoordinateErrorCode,
  type CoordinatePairResult,
} from '@pinfold/domain';
import { useSetting } from '@pinfold/features/settings';
import { Card, IconTile, ListRow, Notice, RowContent, SectionHeader, spacing } from '@pinfold/ui';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSearchActions } from './useSearchActions';

/** Ordinary search text gives these codes too: "E 14" reads as one coordinate. */
const SEARCH_TEXT_ERROR_CODES: CoordinateErrorCode[] = ['empty', 'unrecognized', 'incompletePair'];

function getCoordinateError(result: CoordinatePairResult): string | null {
  return result.ok || SEARCH_TEXT_ERROR_CODES.includes(result.errorCode)
    ? null
    : COORDINATE_ERROR_MESSAGES[result.errorCode];
}

interface NewLocationOptionsProps {
  query: string;
  hasResults: boolean;
}

/** What follows the saved locations: the ways in which `query` can become a new one. */
export function NewLocationOptions({ query, hasResults }: NewLocationOptionsProps): ReactElement {
  const { addLocation, searchAddresses } = useSearchActions(query);
  const { fontScale } = useWindowDimensions();
  const coordinateFormat = useSetting('coordinateFormat');
  const parsed = parseCoordinatePair(query);
  const coordinateError = hasResults ? null : getCoordinateError(parsed);

  return (
    <>
      {!hasResults && !parsed.ok && coordinateError === null && <NoResults query={query} />}
      <SectionHeader title="Somewhere new" />
      {coordinateError !== null && (
        <View style={styles.notice}>
          <Notice tone="warning" title="Can’t read that position" detail={coordinateError} />
        </View>
      )}
      <Card>
        {parsed.ok && (
          <ListRow
            title="Add a place here"
            subtitle={formatCoordinates(parsed.coordinates, coordinateFormat)}
            leading={<IconTile glyph={Crosshair} />}
            onPress={() => addLocation(parsed.coordinates)}
          />
        )}
        <ListRow
          title={
            query === ''
              ? 'Search addresses'
              : `Search addresses for “${cleanSingleLineText(query)}”`
          }
          maxLineCount={Math.round(2 * fontScale)}
          leading={<IconTile glyph={Globe} />}
          onPress={searchAddresses}
        />
      </Card>
    </>
  );
}

function NoResults({ query }: { query: string }): ReactElement {
  return (
    <>
      <SectionHeader title="Your places" />
      <Card>
        {query === '' ? (
          <RowContent
            title="Nothing saved yet"
            subtitle="Once you add places, find them here by name, address, note or category."
            leading={<IconTile glyph={Search} />}
          />
        ) : (
          <RowContent
            title="None of your places match"
            subtitle="Check the spelling, or try fewer words."
            leading={<IconTile glyph={SearchX} />}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
