import { Text } from '@pinfold/ui';
import type { ReactElement } from 'react';

interface SelectionLabelProps {
  label: string;
  selectedName: string;
}

export function SelectionLabel({ label, selectedName }: SelectionLabelProps): ReactElement {
  return (
    <Text variant="caption" color="textSecondary">
      <Text variant="captionStrong">{label}</Text> · {selectedName}
    </Text>
  );
}
