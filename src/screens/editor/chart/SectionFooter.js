import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { GroupedRow } from '../../../components/RowGroup';
import { SPACING } from '../../../constants/theme';
import { isSectionReference } from '../../../domain/editor/sectionEdits';
import { useDraft, useSection } from '../editorStore';
import { CARD_PADDING } from './editorMetrics';
import { useSectionActions } from './useSectionActions';

/** The bottom of a section card. */
export const SectionFooter = memo(function SectionFooter({ store, sectionId }) {
  const { t } = useTranslation();
  const { editLyrics, addChordLine } = useSectionActions(store);
  const hasLyrics = useSection(store, sectionId, ({ lines }) =>
    lines.some((line) => !line.chordOnly),
  );
  const isReference = useDraft(store, ({ sections }) => isSectionReference(sections, sectionId));
  return (
    <GroupedRow isLast>
      {isReference && (
        <AppText variant="caption" color="textSecondary" style={styles.reference}>
          {t('editor.section.reference')}
        </AppText>
      )}
      <View style={styles.actions}>
        <Button
          variant="link"
          size="small"
          icon="create-outline"
          label={hasLyrics ? t('editor.lyrics.edit') : t('editor.lyrics.add')}
          onPress={() => editLyrics(sectionId)}
        />
        <Button
          variant="link"
          size="small"
          icon="add"
          label={t('editor.section.addChordLine')}
          onPress={() => addChordLine(sectionId)}
        />
      </View>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  reference: { paddingHorizontal: CARD_PADDING },
  actions: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACING.xs },
});
