import { EditorBar, Screen, ScreenScrollView, spacing } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DiscardSheet, useDiscardGuard } from '../components/DiscardSheet';
import type { StackScreenProps } from '../navigation/routes';
import { CoordinateFields } from './CoordinateFields';
import { CoordinatePreview } from './CoordinatePreview';
import { useCoordinateForm } from './useCoordinateForm';

export function CoordinateEntryScreen({
  navigation,
}: StackScreenProps<'CoordinateEntry'>): ReactElement {
  const form = useCoordinateForm();
  const { values, coordinates } = form;
  const discardGuard = useDiscardGuard(values.latitude !== '' || values.longitude !== '');

  function openEditor(): void {
    if (coordinates !== null) {
      discardGuard.allowExit();
      navigation.replace('LocationEditor', { draft: { ...coordinates, source: 'coordinates' } });
    }
  }

  return (
    <Screen>
      <EditorBar
        title="Coordinates"
        isSubmitDisabled={coordinates === null}
        onCancel={navigation.goBack}
        onSubmit={openEditor}
      />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <CoordinateFields form={form} hasAutoFocus />
        <CoordinatePreview coordinates={coordinates} />
      </ScreenScrollView>
      <DiscardSheet title="Discard these coordinates?" guard={discardGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
