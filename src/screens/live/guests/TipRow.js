import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { formatTipAmount } from '../../../domain/guests/tips';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOverlays } from '../../../hooks/useOverlays';
import { joinDetails } from '../../../lib/formatting';
import { DecisionButtons } from './DecisionButtons';
import { useGuestAccess } from './useGuestAccess';
import { useGuestActions } from './useGuestActions';

/** A tip with the reference that its payment carries, for an admin to mark or correct. */
export function TipRow({ tip }) {
  const { t, i18n } = useTranslation();
  const status = tip.status !== 'pending' && t(`guests.tips.status.${tip.status}`);
  return (
    <ListRow
      title={joinDetails([formatTipAmount(tip, i18n.language), status])}
      subtitle={joinDetails([tip.providerRef, dayjs(tip.createdAt).format('HH:mm')])}
      trailing={<TipControls tip={tip} />}
    />
  );
}

function TipControls({ tip }) {
  const { t } = useTranslation();
  const { openMenu } = useOverlays();
  const { isConnected } = useGuestAccess();
  const { recordTipResult } = useGuestActions();
  const [markTip, isMarking] = useAsyncAction((status) => recordTipResult(tip, status));
  const isDisabled = isMarking || !isConnected;
  const reference = tip.providerRef;

  if (tip.status === 'pending') {
    return (
      <DecisionButtons
        rejectLabel={t('guests.tips.markFailed', { reference })}
        acceptLabel={t('guests.tips.markPaid', { reference })}
        disabled={isDisabled}
        onReject={() => markTip('failed')}
        onAccept={() => markTip('paid')}
      />
    );
  }
  const items = ['paid', 'failed'].map((status) => ({
    label: t(`guests.tips.status.${status}`),
    isSelected: status === tip.status,
    onPress: () => markTip(status),
  }));
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('guests.tips.change', { reference })}
      disabled={isDisabled}
      onPress={() => openMenu({ title: reference, items })}
    />
  );
}
