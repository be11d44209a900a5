import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { formatTipAmount, sumPaidTips } from '../../../domain/guests/tips';
import { useMembership } from '../../../hooks/useMembership';
import { joinDetails } from '../../../lib/formatting';
import { PagedRowGroup } from './PagedRowGroup';
import { TipRow } from './TipRow';

const renderRow = (tip) => <TipRow tip={tip} />;
const countTips = (tips, status) => tips.filter((tip) => tip.status === status).length;

/** The total of `tips` under an optional `switchRow`, and for admins the tips to mark. */
export function TipSection({ tips, switchRow }) {
  const { t } = useTranslation();
  const { isAdmin } = useMembership();
  const pendingTips = tips.filter((tip) => tip.status === 'pending');
  const markedTips = tips.filter((tip) => tip.status !== 'pending').reverse();
  return (
    <>
      <SectionHeader title={t('guests.tips.title')} />
      <RowGroup>
        {switchRow}
        {tips.length > 0 && <TipTotal tips={tips} />}
      </RowGroup>
      {isAdmin && pendingTips.length > 0 && <PendingTips tips={pendingTips} />}
      {isAdmin && markedTips.length > 0 && <MarkedTips tips={markedTips} />}
    </>
  );
}

function TipTotal({ tips }) {
  const { t, i18n } = useTranslation();
  const paidCount = countTips(tips, 'paid');
  const pendingCount = countTips(tips, 'pending');
  const totals =
    paidCount > 0 ? sumPaidTips(tips) : [{ currency: tips[0].currency, amountMinor: 0 }];
  return (
    <View accessible style={styles.total}>
      <AppText variant="heading">
        {totals.map((total) => formatTipAmount(total, i18n.language)).join(' + ')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {joinDetails([
          t('guests.tips.paidCount', { paidCount }),
          pendingCount > 0 && t('guests.tips.pendingCount', { pendingCount }),
        ])}
      </AppText>
    </View>
  );
}

function PendingTips({ tips }) {
  const { t } = useTranslation();
  return (
    <View style={styles.pending}>
      <AppText variant="caption" color="textTertiary">
        {t('guests.tips.pendingHint')}
      </AppText>
      <PagedRowGroup items={tips} renderRow={renderRow} />
    </View>
  );
}

function MarkedTips({ tips }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Button
        variant="link"
        size="small"
        label={t('guests.tips.marked', { tipCount: tips.length })}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <PagedRowGroup items={tips} renderRow={renderRow} />}
    </>
  );
}

const styles = StyleSheet.create({
  total: { padding: 14 },
  pending: { gap: SPACING.sm, marginTop: SPACING.md },
});
