import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccidentalGlyph } from '../../../components/chart/AccidentalGlyph';
import { Label } from '../../../components/Label';
import { OptionGrid } from '../../../components/OptionGrid';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { parseChord } from '../../../domain/chords/parseChord';
import { setChordNote, toggleAccidental, toggleSuffix } from '../../../domain/editor/chordChoices';
import { createStylesHook } from '../../../hooks/createStylesHook';

const LETTERS = [...'CDEFGAB'];
const SUFFIXES = ['m', '7', 'm7', 'maj7', 'add9', 'sus2', 'sus4', 'dim', 'aug'];
const ACCIDENTALS = { sharp: '#', flat: 'b' };

/** A keypad that edits `chord`. While its bass key is on, the notes set the bass, not the root. */
export const ChordBuilder = memo(function ChordBuilder({ chord, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [part, setPart] = useState('root');
  const parts = parseChord(chord);
  const [letter, accidental] = parts?.[part] ?? '';
  const bassOption = t('editor.picker.bass');

  function selectOption(option) {
    if (option !== bassOption) {
      onChange(toggleSuffix(chord, option));
      return;
    }
    if (part === 'bass' && parts) onChange(setChordNote(chord, 'bass', null));
    setPart(part === 'bass' ? 'root' : 'bass');
  }

  return (
    <View role="group" aria-label={t('editor.picker.builder')} style={styles.builder}>
      <Label>{t('editor.picker.builder')}</Label>
      <OptionGrid
        options={LETTERS}
        columnCount={LETTERS.length}
        isSelected={(option) => option === letter}
        onSelect={(note) => onChange(setChordNote(chord, part, note))}
      />
      <View style={styles.modifiers}>
        <View style={styles.accidentals}>
          {Object.entries(ACCIDENTALS).map(([name, sign]) => (
            <Touchable
              key={name}
              role="checkbox"
              aria-checked={sign === accidental}
              aria-label={t(`editor.picker.accidentals.${name}`)}
              style={[styles.accidental, sign === accidental && styles.selected]}
              onPress={() => onChange(toggleAccidental(chord, part, sign))}
            >
              <AccidentalGlyph
                accidental={name}
                color={sign === accidental ? 'onPrimary' : 'textPrimary'}
              />
            </Touchable>
          ))}
        </View>
        <View style={styles.suffixes}>
          <OptionGrid
            options={[...SUFFIXES, bassOption]}
            columnCount={5}
            isSelected={(option) =>
              option === bassOption ? part === 'bass' : option === parts?.suffix
            }
            onSelect={selectOption}
          />
        </View>
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  builder: { gap: SPACING.sm },
  modifiers: { flexDirection: 'row', gap: 6 },
  accidentals: { flex: 1, gap: 6 },
  suffixes: { flex: 6.6 },
  accidental: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceElevated,
  },
  selected: { backgroundColor: colors.primary },
}));
