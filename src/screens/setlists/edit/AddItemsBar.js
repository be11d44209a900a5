import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { SPACING } from '../../../constants/theme';

/** Appends a set, a break or songs. `actions` is the result of `createItemActions`. */
export const AddItemsBar = memo(function AddItemsBar({ actions }) {
  const { t } = useTranslation();
  return (
    <BottomBar style={styles.bar}>
      <Button
        variant="secondary"
        icon="albums-outline"
        label={t('setlists.edit.set')}
        aria-label={t('setlists.edit.addSet')}
        style={styles.button}
        onPress={actions.appendSet}
      />
      <Button
        variant="secondary"
        icon="cafe-outline"
        label={t('setlists.break')}
        aria-label={t('setlists.edit.addBreak')}
        style={styles.button}
        onPress={actions.appendBreak}
      />
      <Button
        icon="add"
        label={t('setlists.addSongs')}
        style={[styles.button, styles.mainButton]}
        onPress={actions.appendSongs}
      />
    </BottomBar>
  );
});

const styles = StyleSheet.create({
  bar: { flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  mainButton: { flexGrow: 2 },
});
