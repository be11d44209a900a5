import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { SPACING } from '../../../constants/theme';
import { useStores } from '../../../contexts/StoresContext';
import {
  findConflict,
  getChoiceOutcome,
  isSongRestored,
} from '../../../domain/conflicts/describeConflict';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOverlays } from '../../../hooks/useOverlays';
import { getDocumentName } from '../documentLabels';
import { SIDE_MARKS, SIDES } from './SideLabel';

export function ConflictActions({ conflict }) {
  const { t } = useTranslation();
  const { library } = useStores();
  const { requestConfirmation, showToast } = useOverlays();

  const [keepVersion] = useAsyncAction(async (side) => {
    const outcome = getChoiceOutcome(conflict, side);
    const name = getDocumentName(conflict[side]);
    const message = t(`sync.outcomes.${outcome}.message`);
    const isConfirmed = await requestConfirmation({
      title: t(`sync.outcomes.${outcome}.title`, { name }),
      message: isSongRestored(conflict, side)
        ? `${message} ${t('sync.conflict.removedFromSetlists')}`
        : message,
      confirmLabel: t(`sync.outcomes.${outcome}.confirm`),
      isDestructive: conflict[side].deletedAt !== null,
    });
    if (!isConfirmed) return;

    // A choice must not overwrite a version that arrived behind the confirmation, unseen.
    const { conflicts, resolveConflict } = library.getState();
    if (findConflict(conflicts, conflict)?.theirs.version > conflict.theirs.version) {
      showToast({ message: t('sync.conflict.changedAgain'), tone: 'error' });
      return;
    }
    await resolveConflict(conflict.collectionName, conflict.documentId, side);
    showToast({ message: t(`sync.outcomes.${outcome}.done`, { name }) });
  });

  return (
    <BottomBar>
      {SIDES.map((side) => (
        <Button
          key={side}
          icon={SIDE_MARKS[side].icon}
          label={t(`sync.conflict.keep.${side}`)}
          style={styles.button}
          onPress={() => keepVersion(side)}
        />
      ))}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
