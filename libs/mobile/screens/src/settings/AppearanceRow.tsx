import { useFeatures } from '@pinfold/features/app';
import { useSetting, type SettingsValues } from '@pinfold/features/settings';
import {
  CheckMark,
  IconTile,
  ListRow,
  Sheet,
  useSheetState,
  type Glyph,
  type Option,
} from '@pinfold/ui';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWrite } from '../hooks/useWrite';

type Appearance = SettingsValues['appearance'];

const APPEARANCE_OPTIONS: (Option<Appearance> & { glyph: Glyph })[] = [
  { value: 'system', label: 'Same as system', glyph: SunMoon },
  { value: 'light', label: 'Light', glyph: Sun },
  { value: 'dark', label: 'Dark', glyph: Moon },
];

export function AppearanceRow(): ReactElement {
  const { settings } = useFeatures();
  const runWrite = useWrite();
  const selectedValue = useSetting('appearance');
  const sheet = useSheetState();

  function selectAppearance(appearance: Appearance): void {
    runWrite(() => settings.updateValues({ appearance }));
    sheet.visibility.onClose();
  }

  return (
    <>
      <ListRow
        title="Appearance"
        subtitle={APPEARANCE_OPTIONS.find(({ value }) => value === selectedValue)?.label}
        leading={<IconTile glyph={SunMoon} />}
        onPress={sheet.open}
      />
      <Sheet title="Appearance" {...sheet.visibility}>
        {() => (
          <View role="radiogroup" aria-label="Appearance">
            {APPEARANCE_OPTIONS.map(({ value, label, glyph }) => (
              <ListRow
                key={value}
                isFlush
                role="radio"
                title={label}
                isChecked={value === selectedValue}
                leading={<IconTile glyph={glyph} />}
                trailing={<CheckMark isChecked={value === selectedValue} />}
                onPress={() => selectAppearance(value)}
              />
            ))}
          </View>
        )}
      </Sheet>
    </>
  );
}
