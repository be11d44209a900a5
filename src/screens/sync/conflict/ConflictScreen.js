import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { SPACING } from '../../../constants/theme';
import { useLibraryStore } from '../../../contexts/StoresContext';
import { findConflict, listDifferences } from '../../../domain/conflicts/describeConflict';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { getDocumentName } from '../documentLabels';
import { ConflictActions } from './ConflictActions';
import { ConflictSummary } from './ConflictSummary';
import { DifferenceCard } from './DifferenceCard';

/** Closes once its conflict is resolved, and keeps showing that conflict during the transition. */
export function ConflictScreen({ navigation, route }) {
  const conflict = useLibraryStore((state) => findConflict(state.conflicts, route.params));
  const [shownConflict, setShownConflict] = useState(conflict);
  if (conflict && conflict !== shownConflict) setShownConflict(conflict);
  const isResolved = !conflict;

  useEffect(() => {
    if (isResolved) navigation.goBack();
  }, [isResolved, navigation]);

  return <Screen>{shownConflict && <ConflictDetail conflict={shownConflict} />}</Screen>;
}

function ConflictDetail({ conflict }) {
  const { t } = useTranslation();
  const songsById = useLibraryStore((state) => state.songsById);
  const differences = useMemo(() => listDifferences(conflict, songsById), [conflict, songsById]);
  const [size, handleLayout] = useLayoutSize();
  const width = size && size.width - 2 * SPACING.lg;

  return (
    <>
      <StackHeader
        title={getDocumentName(conflict.mine)}
        subtitle={t(`sync.conflict.subtitle.${conflict.collectionName}`)}
      />
      <View testID="conflict-body" style={styles.body} onLayout={handleLayout}>
        {size && (
          <FlashList
            data={differences}
            getItemType={(difference) => difference.kind}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <ConflictSummary
                conflict={conflict}
                differenceCount={differences.length}
                width={width}
              />
            }
            renderItem={({ item }) => <DifferenceCard difference={item} width={width} />}
          />
        )}
      </View>
      <ConflictActions conflict={conflict} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
