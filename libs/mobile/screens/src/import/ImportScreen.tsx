import { parseImportFragment } from '@pinfold/domain';
import { Screen } from '@pinfold/ui';
import { useMemo, type ReactElement } from 'react';
import type { StackScreenProps } from '../navigation/routes';
import { ImportForm } from './ImportForm';
import { UnreadableLink } from './UnreadableLink';

export function ImportScreen({ navigation, route }: StackScreenProps<'Import'>): ReactElement {
  const { fragment } = route.params;
  const result = useMemo(() => parseImportFragment(fragment), [fragment]);

  return (
    <Screen>
      {result.ok ? (
        <ImportForm
          location={result.location}
          onCancel={navigation.goBack}
          onSaved={(locationId) => navigation.replace('LocationDetail', { locationId })}
        />
      ) : (
        <UnreadableLink errorCode={result.errorCode} onClose={navigation.goBack} />
      )}
    </Screen>
  );
}
