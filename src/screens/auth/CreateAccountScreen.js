import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { displayNameSchema } from '../../../functions/shared/bandSchema';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../functions/shared/limits';
import { PasswordField } from '../../components/PasswordField';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextField } from '../../components/TextField';
import { useAccountStore } from '../../contexts/StoresContext';
import { useForm } from '../../hooks/useForm';
import { AuthForm } from './AuthForm';
import { emailSchema, MIN_PASSWORD_LENGTH, newPasswordSchema } from './credentialSchemas';
import { EmailField } from './EmailField';

const newAccountSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function CreateAccountScreen({ route }) {
  const { t } = useTranslation();
  const createAccount = useAccountStore((state) => state.createAccount);
  const emailRef = useRef(null);
  const passwordRef = useRef(null);
  const passwordRule = t('auth.createAccount.passwordRule', { minLength: MIN_PASSWORD_LENGTH });
  const form = useForm({
    initialValues: { displayName: '', email: route.params.email, password: '' },
    schema: newAccountSchema,
    errorMessages: {
      displayName: t('common.requiredLength', { maxLength: MAX_DISPLAY_NAME_LENGTH }),
      email: t('errors.invalidEmail'),
      password: passwordRule,
    },
    onSubmit: createAccount,
  });

  return (
    <Screen>
      <StackHeader title={t('auth.createAccount.title')} />
      <AuthForm form={form} submitLabel={t('auth.createAccount.submit')}>
        <TextField
          label={t('auth.createAccount.name')}
          hint={t('auth.createAccount.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailRef.current.focus()}
          {...form.getFieldProps('displayName')}
        />
        <EmailField
          ref={emailRef}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current.focus()}
          {...form.getFieldProps('email')}
        />
        <PasswordField
          ref={passwordRef}
          autoComplete="new-password"
          hint={passwordRule}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
          {...form.getFieldProps('password')}
        />
      </AuthForm>
    </Screen>
  );
}
