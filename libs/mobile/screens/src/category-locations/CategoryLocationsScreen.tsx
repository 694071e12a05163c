import { useDisplayCategory } from '@pinfold/features/catalog';
import { BackButton, EmptyState, Screen, ScreenScrollView, TopBar } from '@pinfold/ui';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactElement } from 'react';
import type { StackScreenProps } from '../navigation/routes';
import { CategoryLocations } from './CategoryLocations';

export function CategoryLocationsScreen({
  route,
  navigation,
}: StackScreenProps<'CategoryLocations'>): ReactElement {
  const category = useDisplayCategory(route.params.categoryId);

  if (category.id === route.params.categoryId) {
    return <CategoryLocations category={category} />;
  }
  return (
    <Screen>
      <TopBar leading={<BackButton onPress={navigation.goBack} />} />
      <ScreenScrollView>
        <EmptyState
          glyph={FolderX}
          title="This category was deleted"
          description="Its places are kept under Uncategorised."
          action={{
            label: 'Open Uncategorised',
            onPress: () => navigation.setParams({ categoryId: null }),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
