import type { CoverFile, Location, LocationFormValues, LocationSource } from '@pinfold/domain';
import { useCoverDraft } from '@pinfold/features/capture';
import { EditorBar, Screen, ScreenScrollView, spacing } from '@pinfold/ui';
import { useRef, useState, type ReactElement } from 'react';
import { Controller, type FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CategoryField } from '../category-picker/CategoryField';
import { DiscardSheet, useDiscardGuard } from '../components/DiscardSheet';
import { WriteErrorNotice } from '../components/WriteErrorNotice';
import { useAppNavigation } from '../navigation/routes';
import { CoverField } from './cover/CoverField';
import { AddressField } from './fields/AddressField';
import { ContactFields } from './fields/ContactFields';
import { FavoriteField } from './fields/FavoriteField';
import { FormTextField } from './fields/FormTextField';
import { NameField } from './fields/NameField';
import { PositionField } from './fields/PositionField';
import { TEXT_FIELD_NAMES, useFieldFocus } from './useFieldFocus';
import { useLocationForm } from './useLocationForm';
import { useSaveLocation } from './useSaveLocation';
import { useScreenRemoval } from './useScreenRemoval';

const NEW_LOCATION_TITLES = { screen: 'New place', discard: 'Discard this place?' };
const STORED_LOCATION_TITLES = { screen: 'Edit place', discard: 'Discard your changes?' };

interface LocationEditorProps {
  /** The record as the editor opened it; null for a new location. */
  baseLocation: Location | null;
  source: LocationSource;
  initialValues: LocationFormValues;
  /** A new location's cover, whose files the editor deletes unless it saves them. */
  initialCover?: CoverFile | null;
}

export function LocationEditor({
  baseLocation,
  source,
  initialValues,
  initialCover,
}: LocationEditorProps): ReactElement {
  const isNewLocation = baseLocation === null;
  const titles = isNewLocation ? NEW_LOCATION_TITLES : STORED_LOCATION_TITLES;
  const navigation = useAppNavigation();
  const form = useLocationForm(initialValues);
  const fieldFocus = useFieldFocus();
  const coverFieldRef = useRef<View>(null);
  const [coverState, coverDraft] = useCoverDraft(initialCover);
  const [isWaitingForCover, setIsWaitingForCover] = useState(false);
  const isCoverEdited = coverState.cover !== undefined || coverState.isImporting;
  const guard = useDiscardGuard(isNewLocation || form.formState.isDirty || isCoverEdited);
  const { saveLocation, hasWriteFailed } = useSaveLocation({
    baseLocation,
    source,
    coverDraft,
    allowExit: guard.allowExit,
  });
  useScreenRemoval(coverDraft.close);

  function focusFirstError(errors: FieldErrors<LocationFormValues>): void {
    const invalidName = TEXT_FIELD_NAMES.find((name) => name in errors);
    if (invalidName !== undefined) {
      fieldFocus.focusField(invalidName);
    }
  }

  async function submitForm(): Promise<void> {
    setIsWaitingForCover(coverState.isImporting);
    const isCoverReady = await coverDraft.waitForImport();
    setIsWaitingForCover(false);
    if (isCoverReady) {
      await form.handleSubmit(saveLocation, focusFirstError)();
    } else {
      fieldFocus.scrollToView(coverFieldRef.current);
    }
  }

  return (
    <Screen>
      <EditorBar
        title={isWaitingForCover ? 'Saving…' : titles.screen}
        isSubmitDisabled={isWaitingForCover}
        onCancel={navigation.goBack}
        onSubmit={submitForm}
      />
      {hasWriteFailed && <WriteErrorNotice />}
      <ScreenScrollView ref={fieldFocus.scrollViewRef}>
        <View ref={fieldFocus.contentRef} collapsable={false} style={styles.fields}>
          <PositionField form={form} isNewLocation={isNewLocation} />
          <NameField form={form} fieldFocus={fieldFocus} />
          <Controller
            control={form.control}
            name="categoryId"
            render={({ field }) => (
              <CategoryField categoryId={field.value} onChange={field.onChange} />
            )}
          />
          <View ref={coverFieldRef} collapsable={false}>
            <CoverField
              draft={coverDraft}
              state={coverState}
              locationId={baseLocation?.id ?? null}
            />
          </View>
          <AddressField form={form} fieldFocus={fieldFocus} />
          <FormTextField
            form={form}
            fieldFocus={fieldFocus}
            name="infoText"
            label="Notes"
            placeholder="What makes it worth a visit?"
            multiline
          />
          <ContactFields form={form} fieldFocus={fieldFocus} />
          <FavoriteField form={form} />
        </View>
      </ScreenScrollView>
      <DiscardSheet title={titles.discard} guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
