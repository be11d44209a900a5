import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { ChartView } from '../../../components/chart/ChartView';
import { KeyBadge } from '../../../components/KeyBadge';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Toggle } from '../../../components/Toggle';
import { SPACING } from '../../../constants/theme';
import { hasKeyMismatch, truncateSections } from '../../../domain/editor/pasteChart';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { joinDetails } from '../../../lib/formatting';

/** The preview is not virtualized, so a very long chart shows only its start. */
const MAX_PREVIEW_ROW_COUNT = 150;

/** Shows a result of `convertChart`, with what to know before it joins the song's `fields`. */
export function PastePreview({ conversion, fields, isCapoApplied, onCapoToggle }) {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const { song, sections, statedFields, shapesKey, unparseableChords } = conversion;
  const preview = useMemo(() => truncateSections(sections, MAX_PREVIEW_ROW_COUNT), [sections]);
  const [title, ...details] = [
    statedFields.title,
    statedFields.artist,
    t('editor.paste.sectionCount', { count: sections.length }),
    statedFields.timeSig,
  ].filter(Boolean);
  const capoLabel = t('editor.paste.capo', { capo: statedFields.capo });

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <RowGroup>
        <ListRow
          title={title}
          subtitle={joinDetails(details)}
          trailing={<KeyBadge songKey={song.key} bpm={song.bpm} />}
        />
        {statedFields.capo > 0 && (
          <ListRow
            title={capoLabel}
            subtitle={
              isCapoApplied
                ? t('editor.paste.capoOn', { soundingKey: song.key, shapesKey })
                : t('editor.paste.capoOff')
            }
            trailing={
              <Toggle label={capoLabel} value={isCapoApplied} onValueChange={onCapoToggle} />
            }
          />
        )}
      </RowGroup>
      {unparseableChords.length > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          numberOfLines={4}
          message={t('editor.paste.unparseable', { chords: unparseableChords.join(', ') })}
        />
      )}
      {hasKeyMismatch(fields, conversion) && (
        <Banner
          icon="information-circle-outline"
          message={t('editor.paste.keyMismatch', { pastedKey: song.key, songKey: fields.key })}
        />
      )}
      {Boolean(song.notes) && <Banner tone="neutral" numberOfLines={4} message={song.notes} />}
      <View onLayout={handleLayout}>
        <ChartView sections={preview.sections} role="guitar" width={size?.width} />
      </View>
      {preview.isTruncated && (
        <AppText variant="caption" color="textTertiary" isCentered>
          {t('editor.paste.truncated')}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
