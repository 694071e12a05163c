import { useFeatures } from '@pinfold/features/app';
import { Notice } from '@pinfold/ui';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { REFUSAL_TEXTS, type ImagePermissionName } from './permissionTexts';

interface RefusalNoticeProps {
  permissionName: ImagePermissionName;
}

export function RefusalNotice({ permissionName }: RefusalNoticeProps): ReactElement {
  const { permissionMonitor } = useFeatures();

  return (
    <Notice
      tone="warning"
      glyph={Lock}
      title={REFUSAL_TEXTS[permissionName]}
      action={{
        label: 'Open Settings',
        onPress: () => void permissionMonitor.openSystemSettings(permissionName),
      }}
    />
  );
}
