import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { getFontStyle, preventLigatures } from '../../../components/chart/ChartText';
import { GroupedRow } from '../../../components/RowGroup';
import { isTablatureLine } from '../../../domain/chart/tablature';
import { findLine } from '../../../domain/editor/sectionEdits';
import { useDraft } from '../editorStore';
import { EditableLine } from './EditableLine';
import { CARD_PADDING } from './editorMetrics';
import { LineMenuButton } from './LineMenuButton';

/** The menu button is wider, and its empty left side lies under the end of the line. */
const MENU_GUTTER_WIDTH = 32;

/** One line's part of a section card. */
export const LineRow = memo(function LineRow({
  store,
  sectionId,
  lineIndex,
  cardWidth,
  metrics,
  onSelect,
}) {
  const address = { sectionId, lineIndex };
  const line = useDraft(store, ({ sections }) => findLine(sections, address));
  const isTablature = isTablatureLine(line);
  const selectTarget = (target) => onSelect({ ...address, ...target });

  return (
    <GroupedRow style={styles.row}>
      {isTablature ? (
        <AppText allowFontScaling={false} numberOfLines={1} style={getFontStyle(metrics.tablature)}>
          {preventLigatures(line.text)}
        </AppText>
      ) : (
        <View>
          <EditableLine
            store={store}
            address={address}
            line={line}
            width={cardWidth - CARD_PADDING - MENU_GUTTER_WIDTH}
            metrics={metrics}
            onSelect={selectTarget}
          />
          <LineMenuButton
            store={store}
            address={address}
            line={line}
            style={styles.menuButton}
            onAddChord={() => selectTarget({ offset: line.text.length, chordIndex: null })}
          />
        </View>
      )}
      {Boolean(line.note) && (
        <AppText variant="captionBold" color="accent" style={styles.note}>
          {line.note}
        </AppText>
      )}
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  // The preview of a dragged chord is drawn above the row.
  row: { overflow: 'visible', borderBottomWidth: 0, paddingLeft: CARD_PADDING },
  menuButton: { position: 'absolute', right: 0, bottom: 0 },
  note: { paddingRight: CARD_PADDING },
});
