import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Label } from '../../../components/Label';

export const SIDES = ['mine', 'theirs'];

export const SIDE_MARKS = {
  mine: { icon: 'person', color: 'accent' },
  theirs: { icon: 'people', color: 'sectionBridge' },
};

/** Names one version of a conflict by a word, an icon and a color. */
export function SideLabel({ side }) {
  const { t } = useTranslation();
  const { icon, color } = SIDE_MARKS[side];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={14} color={color} />
      <Label color={color}>{t(`sync.conflict.sides.${side}`)}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
