import { useAccountState } from '@pinfold/features/account';
import { useFeatures } from '@pinfold/features/app';
import { useCatalogState } from '@pinfold/features/catalog';
import { useSyncOverview } from '@pinfold/features/sync';
import { Card, IconTile, ListRow, RowContent, TextButton } from '@pinfold/ui';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { describeWaitingChanges } from './describeSyncStatus';
import { RejectionRow } from './RejectionRow';
import { StatusRow } from './StatusRow';
import { SyncStatusRow } from './SyncStatusRow';

const MAX_REJECTION_ROW_COUNT = 3;

export function SyncCard(): ReactElement {
  const accountState = useAccountState();

  if (accountState.status === 'signedIn') {
    return <SignedInCard email={accountState.session.email} />;
  }
  return (
    <Card>
      {accountState.status === 'signedOut' && <SignedOutRow />}
      {accountState.status === 'unavailable' && <UnavailableRow />}
      {accountState.status === 'loading' && (
        <RowContent title="Checking your account…" leading={<IconTile glyph={Cloud} />} />
      )}
    </Card>
  );
}

function SignedInCard({ email }: { email: string }): ReactElement {
  const navigation = useAppNavigation();
  const overview = useSyncOverview();

  return (
    <Card>
      <SyncStatusRow overview={overview} />
      {overview.rejections.slice(0, MAX_REJECTION_ROW_COUNT).map((rejection) => (
        <RejectionRow key={rejection.recordType + rejection.id} rejection={rejection} />
      ))}
      <ListRow
        title="Account"
        subtitle={email}
        leading={<IconTile glyph={User} />}
        onPress={() => navigation.navigate('Account')}
      />
    </Card>
  );
}

function SignedOutRow(): ReactElement {
  const navigation = useAppNavigation();
  const { unsyncedCount } = useSyncOverview();
  const hasSyncedBefore = useCatalogState(({ checkpoint }) => checkpoint.accountId !== null);

  return (
    <ListRow
      title="Sync off – sign in to your cloud account"
      subtitle={
        hasSyncedBefore && unsyncedCount > 0
          ? describeWaitingChanges(unsyncedCount)
          : 'Your places are saved on this device'
      }
      leading={<IconTile glyph={CloudOff} />}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}

function UnavailableRow(): ReactElement {
  const { account } = useFeatures();

  return (
    <StatusRow
      glyph={Lock}
      tone="warning"
      title="Sync is paused"
      explanation="Pinfold couldn’t open this device’s secure storage, which holds your sign-in. Your places are safe."
      button={<TextButton label="Try again" onPress={() => void account.loadSession()} />}
    />
  );
}
