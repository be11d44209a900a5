import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { SPACING } from '../../../constants/theme';
import { getConflictKind } from '../../../domain/conflicts/describeConflict';
import { formatDateTime } from '../../../lib/formatting';
import { useAuthorFormatter } from '../useAuthorFormatter';
import { useContentCopy } from '../useContentCopy';
import { ComparisonCard } from './ComparisonCard';

/** Says what happened, and who made each version and when. */
export function ConflictSummary({ conflict, differenceCount, width }) {
  const { t } = useTranslation();
  const formatAuthor = useAuthorFormatter(t('sync.authors.otherDevice'));
  const authors = { mine: t('sync.authors.you'), theirs: formatAuthor(conflict.theirs.updatedBy) };
  const kind = getConflictKind(conflict);
  return (
    <>
      <View style={styles.explanation}>
        <AppText variant="heading">
          {t(`sync.conflict.summary.${kind}`, { name: authors.theirs })}
        </AppText>
        <AppText color="textSecondary">{t(`sync.conflict.advice.${kind}`)}</AppText>
      </View>
      <ComparisonCard
        width={width}
        isSideBySide
        renderSide={(side) => (
          <VersionDetails conflict={conflict} side={side} author={authors[side]} />
        )}
      />
      <AppText role="heading" variant="subheading" style={styles.differenceCount}>
        {t('sync.conflict.differenceCount', { count: differenceCount })}
      </AppText>
    </>
  );
}

function VersionDetails({ conflict, side, author }) {
  const { t, i18n } = useTranslation();
  const version = conflict[side];
  const isDeleted = version.deletedAt !== null;
  const { copyContent } = useContentCopy(conflict.collectionName, version);
  return (
    <>
      <View style={styles.details}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {author}
        </AppText>
        <AppText variant="captionBold" color={isDeleted ? 'error' : 'textSecondary'}>
          {isDeleted ? t('sync.conflict.deleted') : t('sync.conflict.changed')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDateTime(version.updatedAt, i18n.language)}
        </AppText>
      </View>
      <Chip
        icon="copy-outline"
        label={t('sync.copy')}
        aria-label={t(`sync.copyVersion.${side}`)}
        style={styles.copyChip}
        onPress={copyContent}
      />
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  differenceCount: { paddingTop: SPACING.xl },
  details: { flexGrow: 1 },
  copyChip: { alignSelf: 'flex-start', marginBottom: -SPACING.xs },
});
