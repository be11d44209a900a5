import { StyleSheet, View } from 'react-native';
import { COLUMN_GAP } from '../../domain/layout/chartMetrics';
import { ChartColumn } from './ChartColumn';

/** Draws `columns`, from `paginateChart` or `balanceColumns`, side by side. */
export function ChartPage({ columns, metrics, columnWidth }) {
  return (
    <View testID="chart" style={styles.page}>
      {columns.map((rows, index) => (
        <ChartColumn key={index} rows={rows} metrics={metrics} width={columnWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexDirection: 'row', alignItems: 'flex-start', gap: COLUMN_GAP },
});
