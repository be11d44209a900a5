import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import {
  MAX_ACCOUNT_NAME_LENGTH,
  TIP_CURRENCIES,
  tipSettingsSchema,
} from '../../../../functions/shared/tipSchema';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Label } from '../../../components/Label';
import { ScrollContent } from '../../../components/ScrollContent';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useBandStore, useConnectionStore } from '../../../contexts/StoresContext';
import { getTipFormValues } from '../../../domain/band/tipFormValues';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useForm } from '../../../hooks/useForm';
import { useOverlays } from '../../../hooks/useOverlays';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { OfflineNotice } from '../OfflineNotice';

const CURRENCY_OPTIONS = TIP_CURRENCIES.map((currency) => ({ value: currency, label: currency }));

export function TipSettingsForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDeviceLocale } = useServices();
  const { requestConfirmation, showToast } = useOverlays();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const storedSettings = useBandStore((state) => state.band?.tipSettings);
  const callBandFunction = useBandStore((state) => state.callBandFunction);
  const [initialValues] = useState(() =>
    getTipFormValues(storedSettings, getDeviceLocale().regionCode),
  );
  const form = useForm({
    initialValues,
    schema: tipSettingsSchema,
    errorMessages: {
      paymentLink: t('settings.tips.invalidPaymentLink'),
      iban: t('settings.tips.invalidIban'),
      accountName: t('common.maxLength', { maxLength: MAX_ACCOUNT_NAME_LENGTH }),
    },
    onSubmit: saveSettings,
  });
  const disableGuard = useUnsavedChangesGuard(!shallow(form.values, initialValues));

  async function saveSettings(tipSettings) {
    await callBandFunction('setTipSettings', { tipSettings });
    showToast({ message: tipSettings ? t('settings.tips.saved') : t('settings.tips.removed') });
    disableGuard();
    // The user can leave the screen while the call is pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  const [removeSettings, isRemoving] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.tips.removeTitle'),
      message: t('settings.tips.removeMessage'),
      confirmLabel: t('settings.tips.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await saveSettings(null);
  });

  return (
    <ScrollContent contentStyle={styles.content}>
      <AppText color="textSecondary">{t('settings.tips.introduction')}</AppText>
      <TipFields form={form} />
      <Banner tone="neutral" icon="eye-outline" message={t('settings.tips.visibility')} />
      <OfflineNotice message={t('settings.tips.offline')} />
      {form.submitError && <Banner tone="error" icon="alert-circle" message={form.submitError} />}
      <Button
        label={t('common.save')}
        isLoading={form.isSubmitting}
        disabled={!isOnline || isRemoving}
        onPress={form.submitForm}
      />
      {storedSettings && (
        <Button
          variant="destructive"
          label={t('settings.tips.remove')}
          isLoading={isRemoving}
          disabled={!isOnline || form.isSubmitting}
          onPress={() => removeSettings()}
        />
      )}
    </ScrollContent>
  );
}

function TipFields({ form }) {
  const { t } = useTranslation();
  const linkProps = form.getFieldProps('paymentLink');
  // The schema rejects a blank link only if the IBAN is blank too.
  const isMethodMissing = Boolean(linkProps.error) && linkProps.value.trim() === '';
  return (
    <>
      <View style={styles.field}>
        <Label aria-hidden>{t('settings.tips.currency')}</Label>
        <SegmentedControl
          label={t('settings.tips.currency')}
          options={CURRENCY_OPTIONS}
          value={form.values.currency}
          style={styles.currencies}
          onChange={(currency) => form.setValue('currency', currency)}
        />
      </View>
      <TextField
        label={t('settings.tips.paymentLink')}
        hint={t('settings.tips.paymentLinkHint')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...linkProps}
        error={isMethodMissing ? t('settings.tips.paymentMethodRequired') : linkProps.error}
      />
      <TextField
        label="IBAN"
        hint={t('settings.tips.ibanHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...form.getFieldProps('iban')}
      />
      <TextField
        label={t('settings.tips.accountName')}
        hint={t('settings.tips.accountNameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.getFieldProps('accountName')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  field: { gap: 6 },
  // Seven segments need a second row at a large system text size.
  currencies: { flexWrap: 'wrap' },
});
