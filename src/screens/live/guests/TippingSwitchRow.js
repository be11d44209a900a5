import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useBandStore, useOverlayStore } from '../../../contexts/StoresContext';
import { useMembership } from '../../../hooks/useMembership';
import { AsyncToggle } from './AsyncToggle';
import { useGuestActions } from './useGuestActions';

/** Whether guests can tip. An admin's switch first asks for the payment details if none exist. */
export function TippingSwitchRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useMembership();
  const { setTipsEnabled } = useGuestActions();
  const closeAllSheets = useOverlayStore((state) => state.closeAllSheets);
  const isEnabled = useBandStore((state) => Boolean(state.band?.tipsEnabled));
  const hasTipSettings = useBandStore((state) => Boolean(state.band?.tipSettings));
  const adminHint = hasTipSettings ? null : t('guests.tips.setupHint');

  function openTipSettings() {
    // If the panel is in a sheet, that would cover the new screen.
    closeAllSheets();
    navigation.navigate('TipSettings');
  }

  return (
    <ListRow
      icon={isEnabled ? 'heart' : 'heart-outline'}
      title={isEnabled ? t('guests.tips.enabled') : t('guests.tips.disabled')}
      subtitle={isAdmin ? adminHint : t('guests.tips.adminOnly')}
      trailing={
        isAdmin && (
          <AsyncToggle
            label={t('guests.tips.label')}
            value={isEnabled}
            onChange={hasTipSettings ? setTipsEnabled : openTipSettings}
          />
        )
      }
    />
  );
}
