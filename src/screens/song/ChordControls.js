import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccidentalGlyph } from '../../components/chart/AccidentalGlyph';
import { DIAGRAM_ROLES } from '../../components/chart/ChordDiagramStrip';
import { Icon } from '../../components/Icon';
import { createInputFrameStyle } from '../../components/inputFrame';
import { Touchable } from '../../components/Touchable';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useDeviceSettingsStore, usePreferencesStore } from '../../contexts/StoresContext';
import { createStylesHook } from '../../hooks/createStylesHook';

const ACCIDENTALS_BY_SPELLING = { sharps: 'sharp', flats: 'flat' };

export function ChordControls({ chart }) {
  return (
    <>
      {DIAGRAM_ROLES.includes(chart.role) && <DiagramToggle />}
      <SpellingToggle chart={chart} />
    </>
  );
}

function DiagramToggle() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isExpanded = useDeviceSettingsStore((state) => state.areDiagramsVisible);
  const updateDeviceSettings = useDeviceSettingsStore((state) => state.updateDeviceSettings);
  return (
    <Touchable
      aria-label={t('song.diagrams')}
      aria-expanded={isExpanded}
      style={[styles.frame, styles.diagramToggle]}
      onPress={() => updateDeviceSettings({ areDiagramsVisible: !isExpanded })}
    >
      <Icon name="apps" size={16} color="textSecondary" />
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="textSecondary" />
    </Touchable>
  );
}

/** Choosing the song's spelling a second time returns to the spelling from Settings. */
function SpellingToggle({ chart: { song, songPreferences, display } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const updateSongPreferences = usePreferencesStore((state) => state.updateSongPreferences);

  function toggleSpelling(spelling) {
    const isForced = songPreferences.spelling === spelling;
    updateSongPreferences(song.id, { spelling: isForced ? null : spelling });
  }

  return (
    <View role="radiogroup" aria-label={t('song.spelling.label')} style={styles.frame}>
      {Object.entries(ACCIDENTALS_BY_SPELLING).map(([spelling, accidental]) => {
        const isSelected = display.spelling === spelling;
        return (
          <Touchable
            key={spelling}
            role="radio"
            aria-label={t(`song.spelling.${spelling}`)}
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => toggleSpelling(spelling)}
          >
            <View style={[styles.glyph, isSelected && styles.selected]}>
              <AccidentalGlyph
                accidental={accidental}
                color={isSelected ? 'onPrimary' : 'textSecondary'}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: createInputFrameStyle(colors),
  diagramToggle: { justifyContent: 'center', gap: 2, width: 50, height: TOUCH_TARGET_SIZE + 2 },
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: 3 },
  glyph: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
  selected: { backgroundColor: colors.primary },
}));
