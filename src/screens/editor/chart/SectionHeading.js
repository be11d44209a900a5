import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../../components/AppText';
import { getSectionColorName } from '../../../components/chart/sectionColors';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { GroupedRow } from '../../../components/RowGroup';
import { Touchable } from '../../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { getSectionHeading } from '../../../domain/layout/sectionText';
import { useSection } from '../editorStore';
import { CARD_PADDING } from './editorMetrics';
import { useSectionActions } from './useSectionActions';

/** The top of a section card. */
export const SectionHeading = memo(function SectionHeading({ store, sectionId }) {
  const { t } = useTranslation();
  const { editProperties, openSectionMenu } = useSectionActions(store);
  const properties = useSection(
    store,
    sectionId,
    useShallow(({ lines, ...rest }) => rest),
  );
  const heading = getSectionHeading(properties, t) || t('editor.section.unnamed');
  const color = getSectionColorName(properties.type);

  return (
    <View style={styles.spacer}>
      <GroupedRow isFirst style={styles.card}>
        <View style={styles.row}>
          <Touchable
            aria-label={t('editor.section.editNamed', { heading })}
            style={styles.heading}
            onPress={() => editProperties(sectionId)}
          >
            <AppText variant="rowTitle" color={color} numberOfLines={2} style={styles.name}>
              {heading}
            </AppText>
            <Icon name="chevron-down" size={16} color={color} />
          </Touchable>
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            color="textSecondary"
            label={t('editor.section.options', { heading })}
            onPress={() => openSectionMenu(sectionId, heading)}
          />
        </View>
        {Boolean(properties.note) && (
          <AppText variant="captionBold" color="accent" style={styles.note}>
            {properties.note}
          </AppText>
        )}
      </GroupedRow>
    </View>
  );
});

const styles = StyleSheet.create({
  spacer: { paddingTop: SPACING.md },
  card: { borderBottomWidth: 0, paddingLeft: CARD_PADDING },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  heading: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
  },
  name: { flexShrink: 1 },
  note: { paddingRight: CARD_PADDING, paddingBottom: SPACING.xs },
});
