import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAccountStore } from '../../contexts/StoresContext';
import { useForm } from '../../hooks/useForm';
import { AuthForm } from './AuthForm';
import { emailSchema } from './credentialSchemas';
import { EmailField } from './EmailField';

const resetSchema = z.object({ email: emailSchema });

export function ResetPasswordScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const resetPassword = useAccountStore((state) => state.resetPassword);
  const [isSent, setIsSent] = useState(false);
  const form = useForm({
    initialValues: { email: route.params.email },
    schema: resetSchema,
    errorMessages: { email: t('errors.invalidEmail') },
    onSubmit: async ({ email }) => {
      await resetPassword(email, i18n.language);
      setIsSent(true);
    },
  });

  return (
    <Screen>
      <StackHeader title={t('auth.resetPassword.title')} />
      {isSent ? (
        <EmptyState
          icon="mail-outline"
          title={t('auth.resetPassword.sentTitle')}
          message={t('auth.resetPassword.sentMessage', { email: form.values.email })}
        >
          <Button
            label={t('auth.resetPassword.backToSignIn')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      ) : (
        <AuthForm form={form} submitLabel={t('auth.resetPassword.submit')}>
          <AppText color="textSecondary">{t('auth.resetPassword.message')}</AppText>
          <EmailField
            returnKeyType="send"
            onSubmitEditing={form.submitForm}
            {...form.getFieldProps('email')}
          />
        </AuthForm>
      )}
    </Screen>
  );
}
