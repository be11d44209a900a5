import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FIXED_SCROLL_OFFSET } from '../../../constants/lists';
import { layoutChart } from '../../../domain/layout/layoutChart';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { createChipMetrics } from '../chart/editorMetrics';
import { PreviewRow } from './PreviewRow';

/** The scrolling chart of the pasted `sections`, under the element `header`. */
export function PastePreview({ sections, header }) {
  const { t } = useTranslation();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? windowWidth;
  const metrics = useMemo(() => createChipMetrics(fontScale), [fontScale]);
  const rows = useMemo(
    () => layoutChart({ sections, width, metrics, t }),
    [sections, width, metrics, t],
  );

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <FlashList
        tabIndex={0}
        data={rows}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <PreviewRow row={item} metrics={metrics} />}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        ListHeaderComponent={header}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
