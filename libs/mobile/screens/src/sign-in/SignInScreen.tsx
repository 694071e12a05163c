import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { Button, Text, TextButton, TextField } from '@pinfold/ui';
import Cloud from 'lucide-react-native/icons/cloud';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { StackScreenProps } from '../navigation/routes';
import { describeSignInFailure, getFieldErrorMessage, type SignInFailure } from './signInFailure';
import { SignInLayout } from './SignInLayout';
import { SignInNotice } from './SignInNotice';

const formSchema = z.object({ email: emailSchema.pipe(z.string('Enter your e-mail address')) });

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { apiClient } = useFeatures();
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });
  const { isSubmitting } = form.formState;

  function openCodeEntry({ email }: z.output<typeof formSchema>): void {
    // The user may have left while the request was in flight.
    if (navigation.isFocused()) {
      navigation.navigate('SignInCode', { email });
    }
  }

  const sendCode = form.handleSubmit(async (values) => {
    setFailure(null);
    try {
      await apiClient.requestCode(values);
      openCodeEntry(values);
    } catch (error) {
      setFailure(describeSignInFailure(error));
    }
  });

  function changeEmail(text: string): void {
    setFailure(null);
    field.onChange(text);
  }

  return (
    <SignInLayout
      glyph={Cloud}
      title="Sign in to sync"
      description="Have your places on every device. We’ll send you a code, so there’s no password."
    >
      <TextField
        ref={field.ref}
        label="E-mail address"
        placeholder="name@example.com"
        value={field.value}
        errorMessage={fieldState.error?.message ?? getFieldErrorMessage(failure)}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onChangeText={changeEmail}
        onSubmitEditing={isSubmitting ? undefined : () => void sendCode()}
      />
      <SignInNotice failure={failure} />
      <Button label="Send code" isLoading={isSubmitting} onPress={() => void sendCode()} />
      {failure?.kind === 'throttled' && (
        <TextButton
          label="I already have a code"
          onPress={() => void form.handleSubmit(openCodeEntry)()}
        />
      )}
      <Text variant="caption" color="textSecondary" style={styles.footnote}>
        New here? Signing in creates your account.
      </Text>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({ footnote: { textAlign: 'center' } });
