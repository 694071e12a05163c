import { formatCount } from '@pinfold/domain';
import { useAccountState } from '@pinfold/features/account';
import { useCategories, useLocations } from '@pinfold/features/catalog';
import {
  BackButton,
  Card,
  IconTile,
  LargeTitle,
  ListRow,
  RowContent,
  Screen,
  ScreenScrollView,
  SectionHeader,
  TopBar,
  useColors,
  useSheetState,
} from '@pinfold/ui';
import User from 'lucide-react-native/icons/user';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { StackScreenProps } from '../navigation/routes';
import {
  DELETE_ACCOUNT,
  SIGN_OUT,
  SIGN_OUT_EVERYWHERE,
  type AccountAction,
} from './accountActions';
import { AccountActionSheet } from './AccountActionSheet';
import { useAccountAction } from './useAccountAction';

export function AccountScreen({ navigation }: StackScreenProps<'Account'>): ReactElement {
  const accountState = useAccountState();
  const isSignedIn = accountState.status === 'signedIn';
  // Kept, so that the address stays while the screen slides out after a sign-out.
  const [email] = useState(isSignedIn ? accountState.session.email : '');
  const locationCount = formatCount(useLocations().length, 'place');
  const categoryCount = formatCount(useCategories().length, 'category', 'categories');
  const colors = useColors();
  const confirmation = useSheetState<AccountAction>();
  const { runningAction, runAction } = useAccountAction();

  useEffect(() => {
    if (!isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  function renderActionRow(action: AccountAction): ReactElement {
    const spinner = <ActivityIndicator aria-label="In progress" color={colors.primary} />;
    return (
      <ListRow
        title={action.label}
        titleColor={action.tone === 'error' ? 'error' : 'text'}
        subtitle={action.summary}
        leading={<IconTile glyph={action.glyph} tone={action.tone} />}
        trailing={action === runningAction ? spinner : undefined}
        onPress={() => runningAction === null && confirmation.open(action)}
      />
    );
  }

  return (
    <Screen>
      <TopBar leading={<BackButton onPress={navigation.goBack} />} />
      <ScreenScrollView>
        <LargeTitle title="Account" />
        <SectionHeader title="Signed in as" />
        <Card>
          <RowContent
            title={email}
            subtitle={`${locationCount} · ${categoryCount}`}
            leading={<IconTile glyph={User} />}
          />
        </Card>
        <SectionHeader title="Devices" />
        <Card>
          {renderActionRow(SIGN_OUT)}
          {renderActionRow(SIGN_OUT_EVERYWHERE)}
        </Card>
        <SectionHeader title="Your data" />
        <Card>{renderActionRow(DELETE_ACCOUNT)}</Card>
      </ScreenScrollView>
      <AccountActionSheet
        action={confirmation.subject ?? SIGN_OUT}
        onConfirm={(action) => void runAction(action)}
        {...confirmation.visibility}
      />
    </Screen>
  );
}
