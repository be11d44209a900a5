import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { FONTS, SPACING } from '../../../constants/theme';
import { summarizePoll } from '../../../domain/guests/polls';
import { joinDetails } from '../../../lib/formatting';
import { useGuestStore } from './useGuestStore';

/**
 * A poll's bars. Votes are followed only while the card is mounted. The optional
 * `renderAction(winner)` gives the control beside the question.
 */
export function PollCard({ poll, status, renderAction }) {
  const { t } = useTranslation();
  const { id, sessionId, question, options } = poll;
  const voteCounts = useGuestStore(sessionId, (state) => state.voteCountsByPollId[id]);
  const subscribeToVotes = useGuestStore(sessionId, (state) => state.subscribeToVotes);
  useEffect(() => subscribeToVotes(poll), [poll, subscribeToVotes]);
  const { totalCount, results, winner } = summarizePoll(options, voteCounts);
  const total = voteCounts
    ? t('guests.poll.voteCount', { count: totalCount })
    : t('common.loading');

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="rowTitle">{question}</AppText>
          <AppText variant="caption" color="textSecondary" isTabular>
            {joinDetails([status, total])}
          </AppText>
        </View>
        {renderAction?.(winner)}
      </View>
      {results.map((result, index) => (
        <OptionResult key={index} result={result} isWinner={!poll.open && result === winner} />
      ))}
    </Card>
  );
}

function OptionResult({ result: { option, voteCount, fraction }, isWinner }) {
  const { t } = useTranslation();
  return (
    <View style={styles.result}>
      <View style={styles.row}>
        {isWinner && <Icon name="trophy" size={16} color="accent" />}
        <AppText style={[styles.fill, styles.option]}>{option}</AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {t('guests.poll.share', { voteCount, percent: Math.round(fraction * 100) })}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} label={option} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  result: { gap: 6 },
  option: { fontFamily: FONTS.semibold },
});
