import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/overlays/Sheet';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../constants/theme';
import { isChordToken, MAX_CHORD_LENGTH } from '../../../domain/chords/parseChord';
import { normalizeTypedChord, suggestChords } from '../../../domain/editor/chordChoices';
import { ChordBuilder } from './ChordBuilder';
import { ChordSuggestions } from './ChordSuggestions';
import { PickerActions } from './PickerActions';
import { useChordEdit } from './useChordEdit';

/** Light enough to leave the highlighted word readable. */
const BACKDROP_OPACITY = 0.2;

/** Places a chord at `initialSelection`, or changes, moves or removes the one that is there. */
export function ChordPickerSheet({ store, initialSelection, closeSheet }) {
  const { t } = useTranslation();
  const chordEdit = useChordEdit(store, initialSelection);
  const [suggestions] = useState(() => suggestChords(store.getState().getDraft()));
  const [chordText, setChordText] = useState(chordEdit.currentChord ?? '');
  const chord = chordText === chordEdit.currentChord ? chordText : normalizeTypedChord(chordText);
  const isUnparseable = chord !== '' && !isChordToken(chord);
  const [isTyping, setIsTyping] = useState(isUnparseable);
  const { word } = chordEdit;
  const title = word ? t('editor.picker.titleOnWord', { word }) : t('editor.picker.title');

  function submitChord(submittedChord) {
    if (submittedChord === '') return;
    chordEdit.setChord(submittedChord);
    closeSheet();
  }

  return (
    <Sheet
      label={title}
      backdropOpacity={BACKDROP_OPACITY}
      footer={
        <PickerActions
          chord={chord}
          chordEdit={chordEdit}
          onSubmit={() => submitChord(chord)}
          onClose={closeSheet}
        />
      }
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="captionBold" color="textSecondary" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="title" color={chord ? 'chordText' : 'textTertiary'} numberOfLines={1}>
            {chord || '–'}
          </AppText>
        </View>
        <Chip
          icon={isTyping ? 'grid-outline' : 'keypad-outline'}
          label={isTyping ? t('editor.picker.pick') : t('editor.picker.type')}
          onPress={() => setIsTyping(!isTyping)}
        />
      </View>
      {isTyping ? (
        <TextField
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          isLabelHidden
          label={t('editor.picker.name')}
          placeholder="F#m7b5"
          maxLength={MAX_CHORD_LENGTH}
          returnKeyType="done"
          value={chordText}
          error={isUnparseable ? t('editor.picker.unparseable') : null}
          onChangeText={setChordText}
          onSubmitEditing={() => submitChord(chord)}
        />
      ) : (
        <>
          <ChordSuggestions chords={suggestions} onSelect={submitChord} />
          <ChordBuilder chord={chord} onChange={setChordText} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
