import type { Session } from '@pinfold/api-client';
import { isLinkedToOtherAccount, type LocalRecordsChoice } from '@pinfold/features/account';
import { useFeatures } from '@pinfold/features/app';
import { useServices } from '@pinfold/services';
import { Button, spacing, Text, useSheetState } from '@pinfold/ui';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StackScreenProps } from '../navigation/routes';
import { CodeField } from './CodeField';
import { ResendControl } from './ResendControl';
import { getFieldErrorMessage } from './signInFailure';
import { SignInLayout } from './SignInLayout';
import { SignInNotice } from './SignInNotice';
import { SwitchAccountSheet } from './SwitchAccountSheet';
import { useCodeForm } from './useCodeForm';

export function SignInCodeScreen({
  route,
  navigation,
}: StackScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { account, catalog } = useFeatures();
  const { haptics } = useServices();
  const switchSheet = useSheetState<Session>();
  const form = useCodeForm(email, handleVerified);

  function finishSignIn(session: Session, localRecords?: LocalRecordsChoice): void {
    try {
      account.signIn(session, localRecords);
      haptics.playLightImpact();
      navigation.popToTop();
    } catch (error) {
      form.reportError(error);
    }
  }

  function handleVerified(session: Session): void {
    // Leaving while the request is in flight cancels the sign-in.
    if (!navigation.isFocused()) {
      return;
    }
    if (isLinkedToOtherAccount(catalog, session.accountId)) {
      switchSheet.open(session);
    } else {
      finishSignIn(session);
    }
  }

  return (
    <SignInLayout
      glyph={MailOpen}
      title="Check your e-mail"
      description={
        <>
          We sent a {form.hasResent ? 'new' : 'six-digit'} code to{' '}
          <Text variant="bodyStrong">{email}</Text>. It works for 10 minutes.
        </>
      }
    >
      <CodeField
        code={form.code}
        errorMessage={getFieldErrorMessage(form.failure)}
        onChangeCode={form.changeCode}
      />
      <SignInNotice failure={form.failure} />
      <View style={styles.actions}>
        <Button
          label="Sign in"
          isDisabled={!form.canSubmit}
          isLoading={form.pendingRequest === 'verify'}
          onPress={form.submitCode}
        />
        <ResendControl
          remainingSeconds={form.secondsUntilResend}
          isDisabled={form.pendingRequest !== null}
          onResend={form.resendCode}
        />
      </View>
      <SwitchAccountSheet
        email={email}
        onChoose={(choice) => switchSheet.subject && finishSignIn(switchSheet.subject, choice)}
        {...switchSheet.visibility}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.xs } });
