import type { SharedLocation } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { importLocation } from '@pinfold/features/sharing';
import { tryWrite } from '@pinfold/features/storage';
import { useServices } from '@pinfold/services';
import { EditorBar, ScreenScrollView, spacing, Text } from '@pinfold/ui';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CategoryField } from '../category-picker/CategoryField';
import { ContactCard } from '../components/ContactCard';
import { LocationHeading } from '../components/LocationHeading';
import { PositionMap } from '../components/PositionMap';
import { SimilarLocationNotice } from '../components/SimilarLocationNotice';
import { WriteErrorNotice } from '../components/WriteErrorNotice';
import { useImportCategory } from './useImportCategory';

interface ImportFormProps {
  location: SharedLocation;
  onCancel: () => void;
  onSaved: (locationId: string) => void;
}

export function ImportForm({ location, onCancel, onSaved }: ImportFormProps): ReactElement {
  const { catalog } = useFeatures();
  const { haptics } = useServices();
  const { category, fieldProps } = useImportCategory(location.categoryName);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  // Save stays on screen during the transition to Detail, where a second tap would save a duplicate.
  const isSaved = useRef(false);

  function saveLocation(): void {
    isSaved.current ||= tryWrite(() => {
      onSaved(importLocation(catalog, location, category).id);
      haptics.playLightImpact();
    });
    setHasWriteFailed(!isSaved.current);
  }

  return (
    <>
      <EditorBar title="Shared place" onCancel={onCancel} onSubmit={saveLocation} />
      {hasWriteFailed && <WriteErrorNotice />}
      <ScreenScrollView contentContainerStyle={styles.content}>
        <PositionMap coordinates={location} category={category} style={styles.map} />
        <SimilarLocationNotice coordinates={location} />
        <LocationHeading location={location} />
        {location.infoText !== null && <Text selectable>{location.infoText}</Text>}
        <CategoryField {...fieldProps} />
        <ContactCard location={location} />
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  map: { width: '100%', aspectRatio: 13 / 8 },
});
