import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { KeyBadge } from '../../../components/KeyBadge';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Toggle } from '../../../components/Toggle';
import { SPACING } from '../../../constants/theme';
import { hasKeyMismatch } from '../../../domain/editor/pasteChart';
import { joinDetails } from '../../../lib/formatting';

/** What to know about `conversion`, from `convertChart`, before it joins the song's `fields`. */
export function PasteSummary({ conversion, fields, isCapoApplied, onCapoToggle }) {
  const { t } = useTranslation();
  const { song, sections, statedFields, shapesKey, unparseableChords } = conversion;
  const [title, ...details] = [
    statedFields.title,
    statedFields.artist,
    t('editor.paste.sectionCount', { count: sections.length }),
    statedFields.timeSig,
  ].filter(Boolean);
  const capoLabel = t('editor.paste.capo', { capo: statedFields.capo });

  return (
    <View style={styles.summary}>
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
          tone="error"
          icon="alert-circle"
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
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
