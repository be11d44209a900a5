import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/PasswordField';
import { Screen } from '../../components/Screen';
import { useAccountStore } from '../../contexts/StoresContext';
import { useForm } from '../../hooks/useForm';
import { AccountNotice } from './AccountNotice';
import { AuthForm } from './AuthForm';
import { BrandHeader } from './BrandHeader';
import { emailSchema } from './credentialSchemas';
import { EmailField } from './EmailField';

const signInSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const signIn = useAccountStore((state) => state.signIn);
  const passwordRef = useRef(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    errorMessages: { email: t('errors.invalidEmail'), password: t('common.passwordRequired') },
    onSubmit: signIn,
  });
  const routeParams = { email: form.values.email };

  return (
    <Screen>
      <AuthForm
        isCentered
        form={form}
        submitLabel={form.submitError ? t('common.retry') : t('auth.signIn')}
        footer={
          <>
            <Button
              variant="secondary"
              label={t('auth.createAccount.link')}
              onPress={() => navigation.navigate('CreateAccount', routeParams)}
            />
            <Button
              variant="link"
              size="small"
              label={t('auth.resetPassword.link')}
              onPress={() => navigation.navigate('ResetPassword', routeParams)}
            />
          </>
        }
      >
        <BrandHeader title="Tutti" message={t('auth.tagline')} />
        <AccountNotice />
        <EmailField
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current.focus()}
          {...form.getFieldProps('email')}
        />
        <PasswordField
          ref={passwordRef}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
          {...form.getFieldProps('password')}
        />
      </AuthForm>
    </Screen>
  );
}
