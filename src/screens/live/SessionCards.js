import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconRing } from '../../components/IconRing';
import { SPACING } from '../../constants/theme';
import { joinDetails } from '../../lib/formatting';
import { GoLiveButton } from './GoLiveButton';
import { LiveMark } from './LiveMark';
import { useIsReplaceable } from './useServerTime';

export function CurrentSessionCard({ view: { session, leaderName } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReplaceable = useIsReplaceable(session);
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <LiveMark />
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {session.setlistName}
        </AppText>
        <AppText color="textSecondary">
          {joinDetails([session.venue, t('live.ledBy', { name: leaderName })])}
        </AppText>
      </View>
      <Button
        label={t('setlists.view.openShow')}
        onPress={() => navigation.navigate('LiveSession')}
      />
      {isReplaceable && (
        <GoLiveButton variant="secondary" label={t('live.goLive.replace.action')} />
      )}
    </Card>
  );
}

export function GoLiveCard() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={[styles.texts, styles.centered]}>
        <IconRing icon="radio-outline" />
        <AppText role="heading" variant="heading" isCentered>
          {t('live.tab.idle.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('live.tab.idle.message')}
        </AppText>
      </View>
      <GoLiveButton label={t('setlists.view.goLive')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  texts: { gap: SPACING.xs, marginBottom: SPACING.sm },
  centered: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
});
