import { formatCount } from '@pinfold/domain';
import { useCatalogState } from '@pinfold/features/catalog';
import { countRemoteOnlyPhotos } from '@pinfold/features/sync';
import { ConfirmationSheet, IconTile, sizes, type SheetVisibility } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { DELETE_ACCOUNT, type AccountAction } from './accountActions';

interface AccountActionSheetProps extends SheetVisibility {
  action: AccountAction;
  onConfirm: (action: AccountAction) => void;
}

export function AccountActionSheet({
  action,
  onConfirm,
  ...visibility
}: AccountActionSheetProps): ReactElement {
  const remotePhotoCount = useCatalogState(({ photos }) => countRemoteOnlyPhotos(photos));
  const photoWarning =
    action === DELETE_ACCOUNT && remotePhotoCount > 0
      ? ` You will lose ${formatCount(remotePhotoCount, 'photo')} that this device hasn’t downloaded.`
      : '';

  return (
    <ConfirmationSheet
      title={action.question}
      description={action.consequence + photoWarning}
      illustration={<IconTile glyph={action.glyph} tone={action.tone} size={sizes.sheetTile} />}
      confirmLabel={action.label}
      confirmVariant={action.tone === 'error' ? 'destructive' : 'primary'}
      onConfirm={() => onConfirm(action)}
      {...visibility}
    />
  );
}
