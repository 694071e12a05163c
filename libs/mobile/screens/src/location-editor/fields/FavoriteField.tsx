import { Card, Icon, RowContent, Switch } from '@pinfold/ui';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { LocationForm } from '../useLocationForm';

export function FavoriteField({ form }: { form: LocationForm }): ReactElement {
  const { field } = useController({ control: form.control, name: 'isFavorite' });

  return (
    <Card>
      <RowContent
        title="Favourite"
        leading={<Icon glyph={Heart} size={22} color="favorite" isFilled={field.value} />}
        trailing={<Switch label="Favourite" isOn={field.value} onChange={field.onChange} />}
      />
    </Card>
  );
}
