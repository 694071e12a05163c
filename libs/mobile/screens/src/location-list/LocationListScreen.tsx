import { formatCount, formatInteger } from '@pinfold/domain';
import {
  LargeTitle,
  Screen,
  ScreenScrollView,
  TextButton,
  TopBar,
  useCollapsedTitle,
} from '@pinfold/ui';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useBackButton } from '../hooks/useBackButton';
import { useHiddenTabBar } from '../navigation/TabBar';
import { flattenSections, type LocationSection } from './listItems';
import { LocationList, type LocationListProps } from './LocationList';
import { SelectionBar } from './SelectionBar';
import { useSelection } from './useSelection';

interface LocationListScreenProps extends Pick<LocationListProps, 'getSubtitle'> {
  title: string;
  titleTile?: ReactNode;
  /** Must keep its identity while the locations are unchanged. */
  sections: readonly LocationSection[];
  emptyState: ReactElement;
  /** Top bar controls outside selection mode. */
  barLeading?: ReactNode;
  barTrailing?: ReactNode;
  /** Between the title and the rows, outside selection mode. */
  listControls?: ReactNode;
}

/** A titled, virtualized list of locations with multi-select. */
export function LocationListScreen({
  title,
  titleTile,
  sections,
  emptyState,
  barLeading,
  barTrailing,
  listControls,
  getSubtitle,
}: LocationListScreenProps): ReactElement {
  const items = useMemo(() => flattenSections(sections), [sections]);
  const locationCount = sections.reduce((count, { locations }) => count + locations.length, 0);
  const selection = useSelection(items, locationCount);
  const { selectedLocations, isAllSelected, selectAll, selectNone, endSelection } = selection;
  const isSelecting = selection.selectedIds !== null;
  const selectionSummary = `${formatInteger(selectedLocations.length)} of ${formatInteger(locationCount)} selected`;
  const { collapsedTitle, handleScroll } = useCollapsedTitle(
    isSelecting ? selectionSummary : title,
  );
  useHiddenTabBar(isSelecting);
  useBackButton(isSelecting, endSelection);

  const subtitle = locationCount > 0 ? formatCount(locationCount, 'place') : undefined;
  const header = (
    <>
      <LargeTitle
        title={title}
        subtitle={isSelecting ? selectionSummary : subtitle}
        leading={titleTile}
      />
      {locationCount > 0 && !isSelecting && listControls}
    </>
  );

  return (
    <Screen>
      {isSelecting ? (
        <TopBar
          title={collapsedTitle}
          leading={
            isAllSelected ? (
              <TextButton label="Select none" onPress={selectNone} />
            ) : (
              <TextButton label="Select all" onPress={selectAll} />
            )
          }
          trailing={<TextButton label="Done" onPress={endSelection} />}
        />
      ) : (
        <TopBar
          title={collapsedTitle}
          leading={barLeading}
          trailing={
            <>
              {barTrailing}
              {locationCount > 0 && <TextButton label="Select" onPress={selectNone} />}
            </>
          }
        />
      )}
      {locationCount > 0 ? (
        <LocationList
          items={items}
          header={header}
          selection={selection}
          getSubtitle={getSubtitle}
          onScroll={handleScroll}
        />
      ) : (
        <ScreenScrollView>
          {header}
          {emptyState}
        </ScreenScrollView>
      )}
      {isSelecting && (
        <SelectionBar locations={selectedLocations} onActionComplete={endSelection} />
      )}
    </Screen>
  );
}
