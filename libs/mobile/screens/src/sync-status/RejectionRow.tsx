import type { Rejection } from '@pinfold/features/sync';
import { IconTile, ListRow } from '@pinfold/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/routes';

const ADVICE_BY_RECORD_TYPE: Record<Rejection['recordType'], string> = {
  location: 'The cloud didn’t accept this place. Check its details.',
  category: 'The cloud didn’t accept this category. Check its name.',
  photo: 'Its photo couldn’t be uploaded. Choose another one.',
};

export function RejectionRow({ rejection }: { rejection: Rejection }): ReactElement {
  const navigation = useAppNavigation();
  const { recordType, id, name } = rejection;

  function openEditor(): void {
    if (recordType === 'category') {
      navigation.navigate('CategoryEditor', { categoryId: id });
    } else {
      navigation.navigate('LocationEditor', { locationId: id });
    }
  }

  return (
    <ListRow
      title={`“${name}” didn’t sync`}
      subtitle={ADVICE_BY_RECORD_TYPE[recordType]}
      leading={<IconTile glyph={TriangleAlert} tone="warning" />}
      onPress={openEditor}
    />
  );
}
