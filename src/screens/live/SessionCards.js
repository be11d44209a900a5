import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconRing } from '../../components/IconRing';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { RowGroup } from '../../components/RowGroup';
import { SPACING } from '../../constants/theme';
import { useLibraryStore } from '../../contexts/StoresContext';
import { isSongItem } from '../../domain/live/position';
import { groupSetlists } from '../../domain/setlist/groupSetlists';
import { useOverlays } from '../../hooks/useOverlays';
import { formatDateAndVenue, formatIsoDate, joinDetails } from '../../lib/formatting';
import { LiveMark } from './LiveMark';
import { useGoLive } from './useGoLive';

export function CurrentSessionCard({ view: { session, leaderName } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
        icon="radio-outline"
        label={t('live.tab.open')}
        onPress={() => navigation.navigate('LiveSession')}
      />
    </Card>
  );
}

export function GoLiveCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  const [goLive, isPending] = useGoLive();
  const setlists = useLibraryStore((state) => state.setlists).filter(({ items }) =>
    items.some(isSongItem),
  );

  async function chooseSetlist() {
    const setlistId = await openSheet(SetlistPickerSheet, { setlists });
    if (setlistId) await goLive(setlistId);
  }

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
      {setlists.length > 0 ? (
        <Button
          icon="radio-outline"
          label={t('setlists.view.goLive')}
          isLoading={isPending}
          onPress={chooseSetlist}
        />
      ) : (
        <Button
          icon="add"
          label={t('setlists.newSetlist')}
          onPress={() => navigation.navigate('SetlistEdit', {})}
        />
      )}
    </Card>
  );
}

/** Closes with the id of one of `setlists`. The next gig comes first. */
function SetlistPickerSheet({ setlists, closeSheet }) {
  const { t, i18n } = useTranslation();
  const groups = groupSetlists(setlists, formatIsoDate(new Date()), i18n.language);
  return (
    <Sheet title={t('live.tab.pickSetlist')}>
      <RowGroup>
        {groups
          .flatMap((group) => group.setlists)
          .map((setlist) => (
            <ListRow
              key={setlist.id}
              title={setlist.name}
              subtitle={formatDateAndVenue(setlist, i18n.language)}
              hasChevron
              onPress={() => closeSheet(setlist.id)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  texts: { gap: SPACING.xs },
  centered: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
});
