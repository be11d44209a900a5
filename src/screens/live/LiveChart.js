import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { SongChart } from '../../components/chart/SongChart';
import { StandbyView } from './StandbyView';

/** Leaves a change of song to be painted before the chart after it starts to mount. */
const PRELOAD_DELAY_MS = 200;

/** The chart on screen under its setlist note, or the standby view if there is none. */
export function LiveChart({ view }) {
  return (
    <ChartStack hasNote entry={view.shownEntry} nextEntry={view.nextEntry}>
      {!view.shownEntry && <StandbyView view={view} />}
    </ChartStack>
  );
}

/** Shows the chart of `entry`, and mounts that of `nextEntry` unseen so that Next only reveals it. */
export function ChartStack({ entry, nextEntry, hasNote = false, children }) {
  const preloadedEntry = useDelayedValue(nextEntry, PRELOAD_DELAY_MS);
  const entries = [entry, preloadedEntry?.id !== entry?.id && preloadedEntry].filter(Boolean);
  return (
    <View style={styles.stack}>
      {entries.map(({ id, song, item }) => {
        const isPreloaded = id !== entry?.id;
        return (
          <View
            key={id}
            testID={isPreloaded ? 'preloaded-chart' : undefined}
            collapsable={false}
            aria-hidden={isPreloaded}
            style={[styles.layer, isPreloaded && styles.preloaded]}
          >
            <ItemChart song={song} item={item} hasNote={hasNote} />
          </View>
        );
      })}
      {children}
    </View>
  );
}

const ItemChart = memo(function ItemChart({ song, item, hasNote }) {
  const header = hasNote && Boolean(item.note) && <Banner message={item.note} />;
  return <SongChart song={song} setItem={item} header={header} />;
});

/** Returns the latest `value` that has stayed the same for `delayMs`, and null before the first. */
function useDelayedValue(value, delayMs) {
  const [delayedValue, setDelayedValue] = useState(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDelayedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, value]);
  return delayedValue;
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
  layer: { position: 'absolute', inset: 0 },
  preloaded: { opacity: 0, pointerEvents: 'none' },
});
