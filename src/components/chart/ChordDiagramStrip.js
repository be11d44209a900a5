import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { getGuitarFingering, MUTED_FRET } from '../../domain/chords/diagrams/guitarFingering';
import { getKeyboardVoicing } from '../../domain/chords/diagrams/keyboardVoicing';
import { transposeNote } from '../../domain/chords/notes';
import { createStylesHook } from '../../hooks/createStylesHook';
import { AppText } from '../AppText';
import { GuitarDiagram } from './GuitarDiagram';
import { KeyboardDiagram } from './KeyboardDiagram';

const INSTRUMENTS = {
  guitar: { getVoicing: getGuitarFingering, getLabel: getGuitarLabel, Diagram: GuitarDiagram },
  keys: { getVoicing: getKeyboardVoicing, getLabel: getKeyboardLabel, Diagram: KeyboardDiagram },
};

export const DIAGRAM_ROLES = Object.keys(INSTRUMENTS);

/**
 * A diagram for each distinct name in `chords` that has a known voicing. Roles other than guitar
 * and keys get no strip.
 */
export const ChordDiagramStrip = memo(function ChordDiagramStrip({ chords, role }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const instrument = INSTRUMENTS[role];
  const diagrams = useMemo(
    () => (instrument ? listDiagrams(chords, instrument) : []),
    [chords, instrument],
  );
  if (diagrams.length === 0) return null;

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {diagrams.map(({ chord, voicing }, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={instrument.getLabel(chord, voicing, t)}
          testID="chord-diagram"
          style={styles.card}
        >
          <AppText variant="captionBold" color="chordText" style={styles.name}>
            {chord}
          </AppText>
          <instrument.Diagram voicing={voicing} />
        </View>
      ))}
    </ScrollView>
  );
});

function listDiagrams(chords, { getVoicing }) {
  return [...new Set(chords)]
    .map((chord) => ({ chord, voicing: getVoicing(chord) }))
    .filter(({ voicing }) => voicing !== null);
}

function getGuitarLabel(chord, { frets }, t) {
  const fretNames = { [MUTED_FRET]: t('chart.diagrams.muted'), 0: t('chart.diagrams.open') };
  const fretList = frets.map((fret) => fretNames[fret] ?? fret).join(', ');
  return t('chart.diagrams.guitarLabel', { chord, frets: fretList });
}

function getKeyboardLabel(chord, keys, t) {
  const spelling = /[A-G]b/.test(chord) ? 'flats' : 'sharps';
  const notes = keys.map((key) => transposeNote('C', key, spelling)).join(', ');
  return t('chart.diagrams.keyboardLabel', { chord, notes });
}

const useStyles = createStylesHook((colors) => ({
  // The strip scrolls under the chart's side padding, to the edges of the screen.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: 6, paddingHorizontal: SPACING.lg },
  card: {
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { paddingHorizontal: SPACING.sm },
}));
