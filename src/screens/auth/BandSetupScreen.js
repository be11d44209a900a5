import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { bandNameSchema, inviteCodeSchema } from '../../../functions/shared/bandSchema';
import { INVITE_CODE_LENGTH, MAX_BAND_NAME_LENGTH } from '../../../functions/shared/limits';
import { ROLES } from '../../../functions/shared/roles';
import { Label } from '../../components/Label';
import { RolePicker } from '../../components/RolePicker';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { FONTS } from '../../constants/theme';
import { useAccountStore } from '../../contexts/StoresContext';
import { useForm } from '../../hooks/useForm';
import { AccountLinks } from '../settings/account/AccountLinks';
import { AccountNotice } from './AccountNotice';
import { AuthForm } from './AuthForm';
import { BrandHeader } from './BrandHeader';

const instrumentSchema = z.enum(ROLES);
const bandSetupSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('create'), name: bandNameSchema, instrument: instrumentSchema }),
  z.object({ mode: z.literal('join'), inviteCode: inviteCodeSchema, instrument: instrumentSchema }),
]);

export function BandSetupScreen() {
  const { t } = useTranslation();
  const createBand = useAccountStore((state) => state.createBand);
  const joinBand = useAccountStore((state) => state.joinBand);
  const form = useForm({
    initialValues: { mode: 'create', name: '', inviteCode: '', instrument: 'guitar' },
    schema: bandSetupSchema,
    errorMessages: {
      name: t('common.requiredLength', { maxLength: MAX_BAND_NAME_LENGTH }),
      inviteCode: t('auth.bandSetup.invalidCode', { length: INVITE_CODE_LENGTH }),
    },
    onSubmit: ({ mode, ...input }) => (mode === 'create' ? createBand(input) : joinBand(input)),
  });
  const isCreating = form.values.mode === 'create';

  function changeMode(mode) {
    form.setValue('mode', mode);
    form.clearErrors();
  }

  return (
    <Screen>
      <AuthForm
        isCentered
        form={form}
        submitLabel={isCreating ? t('auth.bandSetup.create') : t('auth.bandSetup.join')}
        footer={<AccountLinks />}
      >
        <BrandHeader title={t('auth.bandSetup.title')} message={t('auth.bandSetup.message')} />
        <AccountNotice />
        <SegmentedControl
          label={t('auth.bandSetup.title')}
          options={[
            { value: 'create', label: t('auth.bandSetup.createMode') },
            { value: 'join', label: t('auth.bandSetup.joinMode') },
          ]}
          value={form.values.mode}
          onChange={changeMode}
        />
        {isCreating ? (
          <TextField
            key="name"
            label={t('auth.bandSetup.name')}
            hint={t('auth.bandSetup.nameHint')}
            autoCapitalize="words"
            {...form.getFieldProps('name')}
          />
        ) : (
          <TextField
            key="inviteCode"
            label={t('auth.bandSetup.code')}
            hint={t('auth.bandSetup.codeHint')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            inputStyle={styles.codeInput}
            {...form.getFieldProps('inviteCode')}
          />
        )}
        <View style={styles.field}>
          <Label aria-hidden>{t('auth.bandSetup.instrument')}</Label>
          <RolePicker
            label={t('auth.bandSetup.instrument')}
            value={form.values.instrument}
            onChange={(instrument) => form.setValue('instrument', instrument)}
          />
        </View>
      </AuthForm>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  codeInput: { fontFamily: FONTS.extrabold, fontSize: 20, letterSpacing: 6, textAlign: 'center' },
});
