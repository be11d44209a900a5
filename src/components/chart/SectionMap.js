import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { summarizeSection } from '../../domain/layout/sectionText';
import { createStylesHook } from '../../hooks/createStylesHook';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { getSectionColorName } from './sectionColors';

/** The drummer's view of `sections`: each with its repeat count, first words and notes. */
export function SectionMap({ sections, textScale = 1 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const summaries = sections
    .map((section) => ({ ...summarizeSection(section, t), id: section.id, type: section.type }))
    .filter(({ name, firstWords, notes }) => name || firstWords || notes.length > 0);
  if (summaries.length === 0) return null;

  return (
    <Card testID="section-map" style={styles.card}>
      {summaries.map((summary, index) => (
        <SectionMapRow
          key={summary.id}
          summary={summary}
          textScale={textScale}
          hasDivider={index > 0}
        />
      ))}
    </Card>
  );
}

function SectionMapRow({ summary, textScale, hasDivider }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { type, name, repeatMark, firstWords, notes } = summary;
  const colorName = getSectionColorName(type);
  const getTextProps = (variant) => ({
    variant,
    style: {
      fontSize: TYPOGRAPHY[variant].fontSize * textScale,
      lineHeight: TYPOGRAPHY[variant].lineHeight * textScale,
    },
  });
  return (
    <View accessible style={[styles.row, hasDivider && styles.divider]}>
      <View style={[styles.rule, { backgroundColor: colors[colorName] }]} />
      <View style={styles.texts}>
        {name !== '' && <AppText {...getTextProps('subheading')}>{name}</AppText>}
        {firstWords !== '' && (
          <AppText {...getTextProps(name === '' ? 'body' : 'caption')} color="textSecondary">
            {firstWords}
          </AppText>
        )}
        {notes.map((note, index) => (
          <AppText key={index} {...getTextProps('captionBold')} color="accent">
            {note}
          </AppText>
        ))}
      </View>
      {repeatMark !== '' && (
        <AppText {...getTextProps('heading')} color={colorName} isTabular>
          {repeatMark}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingRight: SPACING.lg,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  rule: { alignSelf: 'stretch', width: SPACING.xs },
  texts: { flex: 1, gap: 2, paddingVertical: 10 },
}));
