import { formatCount, type Location } from '@pinfold/domain';
import { BottomBar, BottomBarItem, useSheetState } from '@pinfold/ui';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { CategoryPickerSheet } from '../category-picker/CategoryPickerSheet';
import { DeleteLocationsSheet } from '../components/DeleteLocationsSheet';
import { ShareSheet } from '../share/ShareSheet';
import { useBulkActions } from './useBulkActions';

interface SelectionBarProps {
  locations: readonly Location[];
  onActionComplete: () => void;
}

export function SelectionBar({ locations, onActionComplete }: SelectionBarProps): ReactElement {
  const actions = useBulkActions(locations, onActionComplete);
  const moveSheet = useSheetState();
  const shareSheet = useSheetState();
  const deleteSheet = useSheetState();
  const isEmpty = locations.length === 0;

  return (
    <>
      <BottomBar role="toolbar">
        <BottomBarItem
          label="Move"
          glyph={FolderInput}
          color="primary"
          disabled={isEmpty}
          onPress={moveSheet.open}
        />
        <BottomBarItem
          label={actions.isEveryFavorite ? 'Unfavourite' : 'Favourite'}
          glyph={actions.isEveryFavorite ? HeartOff : Heart}
          color="primary"
          disabled={isEmpty}
          onPress={actions.toggleFavorites}
        />
        <BottomBarItem
          label="Share"
          glyph={Share}
          color="primary"
          disabled={isEmpty}
          onPress={shareSheet.open}
        />
        <BottomBarItem
          label="Delete"
          glyph={Trash2}
          color="error"
          disabled={isEmpty}
          onPress={deleteSheet.open}
        />
      </BottomBar>
      <CategoryPickerSheet
        title={`Move ${formatCount(locations.length, 'place')} to`}
        onSelect={actions.moveToCategory}
        {...moveSheet.visibility}
      />
      <ShareSheet locations={locations} onShared={onActionComplete} {...shareSheet.visibility} />
      <DeleteLocationsSheet
        locations={locations}
        onConfirm={actions.deleteSelection}
        {...deleteSheet.visibility}
      />
    </>
  );
}
