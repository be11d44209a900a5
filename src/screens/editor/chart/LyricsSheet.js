import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_CHART_LENGTH } from '../../../../functions/shared/limits';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { changeLyrics, startLyricsEdit } from '../../../domain/editor/lyricEdits';
import { updateSection } from '../../../domain/editor/sectionEdits';
import { getSectionName } from '../../../domain/layout/sectionText';
import { TextArea } from '../TextArea';

/** Edits the lyrics of `section`. Each keystroke goes into the draft, so closing loses nothing. */
export function LyricsSheet({ store, section, closeSheet }) {
  const { t } = useTranslation();
  const title = getSectionName(section, t) || t('editor.lyrics.label');
  return (
    <Sheet isFullHeight label={title}>
      {/* Done shares the title's row, to leave room above the keyboard of a phone in landscape. */}
      <View style={styles.header}>
        <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <Button size="small" label={t('common.done')} onPress={() => closeSheet()} />
      </View>
      <LyricsField store={store} section={section} />
    </Sheet>
  );
}

function LyricsField({ store, section }) {
  const { t } = useTranslation();
  const mergeKey = useId();
  const [edit, setEdit] = useState(() => startLyricsEdit(section.lines));
  const [isTooLong, setIsTooLong] = useState(false);
  const { editSections } = store.getState();

  function handleChange(text) {
    setIsTooLong(text.length > MAX_CHART_LENGTH);
    if (text.length > MAX_CHART_LENGTH) return;
    const nextEdit = changeLyrics(edit, text);
    const { lines } = nextEdit;
    setEdit(nextEdit);
    editSections((sections) => updateSection(sections, section.id, { lines }), mergeKey);
  }

  return (
    <TextArea
      autoFocus
      label={t('editor.lyrics.label')}
      placeholder={t('editor.lyrics.placeholder')}
      hint={t('editor.lyrics.hint')}
      error={isTooLong ? t('errors.tooLong') : null}
      value={edit.lyrics}
      inputStyle={styles.input}
      onChangeText={handleChange}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  input: { lineHeight: 26 },
});
