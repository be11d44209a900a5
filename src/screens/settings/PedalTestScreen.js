import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';
import { usePagePedal } from '../../hooks/usePagePedal';

const PEDALS = [
  { direction: -1, name: 'back', icon: 'arrow-back-circle' },
  { direction: 1, name: 'forward', icon: 'arrow-forward-circle' },
];
const SETUP_STEPS = [
  { name: 'pair', icon: 'bluetooth' },
  { name: 'mode', icon: 'options-outline' },
  { name: 'stage', icon: 'expand-outline' },
];

export function PedalTestScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [presses, setPresses] = useState([]);
  const areAllDetected = new Set(presses.map((press) => press.direction)).size === PEDALS.length;

  usePagePedal((press) => {
    const { name } = PEDALS.find((pedal) => pedal.direction === press.direction);
    AccessibilityInfo.announceForAccessibility(t(`settings.pedal.directions.${name}`));
    setPresses((current) => [...current, press]);
  });

  return (
    <Screen>
      <StackHeader title={t('settings.pedal.title')} />
      <ScrollContent>
        {areAllDetected ? (
          <Banner tone="success" icon="checkmark-circle" message={t('settings.pedal.success')} />
        ) : (
          <Banner icon="footsteps-outline" message={t('settings.pedal.prompt')} />
        )}
        <View style={styles.indicators}>
          {PEDALS.map((pedal) => (
            <PedalIndicator key={pedal.name} pedal={pedal} presses={presses} />
          ))}
        </View>
        <SectionHeader title={t('settings.pedal.setup')} />
        <RowGroup>
          {SETUP_STEPS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`settings.pedal.steps.${name}`)}
              subtitle={t(`settings.pedal.stepHints.${name}`)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

/** Counts those of all `presses` that came from `pedal`, and is highlighted if the last one did. */
function PedalIndicator({ pedal, presses }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ownPresses = presses.filter((press) => press.direction === pedal.direction);
  const isDetected = ownPresses.length > 0;
  const isLatest = presses.at(-1)?.direction === pedal.direction;
  return (
    <Card accessible style={[styles.indicator, isLatest && styles.latest]}>
      <Icon
        name={isDetected ? pedal.icon : `${pedal.icon}-outline`}
        size={64}
        color={isDetected ? 'success' : 'textTertiary'}
      />
      <AppText variant="rowTitle" isCentered>
        {t(`settings.pedal.directions.${pedal.name}`)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered isTabular>
        {isDetected
          ? `${ownPresses.at(-1).key} × ${ownPresses.length}`
          : t('settings.pedal.waiting')}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  indicators: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.md },
  indicator: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xxl },
  latest: { borderColor: colors.success, backgroundColor: colors.successTint },
}));
