import type { DisplayCategory } from '@pinfold/domain';
import { Notice } from '@pinfold/ui';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useSetVisibility } from '../hooks/useSetVisibility';

export function HiddenCategoryNotice({
  category,
}: {
  category: DisplayCategory;
}): ReactElement | null {
  const setVisibility = useSetVisibility();

  if (category.isVisibleOnMap) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      glyph={EyeOff}
      title={`“${category.name}” is hidden on the map`}
      action={{ label: 'Show', onPress: () => setVisibility([category], true) }}
    />
  );
}
