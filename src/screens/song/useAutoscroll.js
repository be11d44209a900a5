import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDeviceSettingsStore } from '../../contexts/StoresContext';

/** At speed 3, a line with chords passes in about five seconds. */
const POINTS_PER_SECOND_PER_SPEED = 3;
/** A scroll offset this far from the expected one, in points, comes from the user. */
const MAX_OFFSET_DRIFT = 16;
/** The chart does not jump ahead after a stall or a time in the background. */
const MAX_FRAME_DURATION_MS = 100;

/**
 * Scrolls the ScrollView that gets `scrollProps` while `status` is "running"; the other values are
 * "paused" and "off". It pauses at the end and when `chartId` changes, and yields to a drag.
 */
export function useAutoscroll(chartId) {
  const pointsPerSecond = useDeviceSettingsStore(
    (state) => state.autoscrollSpeed * state.textScale * POINTS_PER_SECOND_PER_SPEED,
  );
  const [status, setStatus] = useState('off');
  const isRunning = useIsFocused() && status === 'running';
  const scrollViewRef = useRef(null);
  const scrollRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0, isDragging: false });

  useEffect(() => {
    scrollRef.current.offset = 0;
    return () => setStatus((current) => (current === 'running' ? 'paused' : current));
  }, [chartId]);

  useEffect(() => {
    if (!isRunning) return undefined;
    const scroll = scrollRef.current;
    let targetOffset = scroll.offset;
    let previousTimeMs = performance.now();
    let frameId = requestAnimationFrame(advanceFrame);

    function advanceFrame() {
      const timeMs = performance.now();
      const elapsedSec = Math.min(timeMs - previousTimeMs, MAX_FRAME_DURATION_MS) / 1000;
      previousTimeMs = timeMs;
      if (scroll.isDragging || Math.abs(scroll.offset - targetOffset) > MAX_OFFSET_DRIFT) {
        targetOffset = scroll.offset;
      } else {
        targetOffset += pointsPerSecond * elapsedSec;
        scrollViewRef.current?.scrollTo({ y: targetOffset, animated: false });
      }
      if (targetOffset >= scroll.contentHeight - scroll.viewportHeight) setStatus('paused');
      else frameId = requestAnimationFrame(advanceFrame);
    }

    return () => cancelAnimationFrame(frameId);
  }, [isRunning, pointsPerSecond]);

  const updateScroll = (fields) => Object.assign(scrollRef.current, fields);
  const scrollProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll: (event) => updateScroll({ offset: event.nativeEvent.contentOffset.y }),
    onScrollBeginDrag: () => updateScroll({ isDragging: true }),
    onScrollEndDrag: () => updateScroll({ isDragging: false }),
    onLayout: (event) => updateScroll({ viewportHeight: event.nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => updateScroll({ contentHeight }),
  };
  return { status, setStatus, scrollProps };
}
