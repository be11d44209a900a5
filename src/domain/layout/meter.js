import { MS_PER_MINUTE } from '../timeUnits';

/**
 * Returns the `{ beatCount, beatDurationMs }` of a bar, with one beat per unit of `timeSig`. `bpm`
 * counts that unit in meters such as 3/4 and 2/2, dotted quarters in 6/8 and 12/8, and quarters in
 * the other meters of eighths or shorter. 9/8 is among those, as in the aksak 2+2+2+3.
 */
export function getMeter(bpm, timeSig) {
  const [beatCount, noteValue] = timeSig.split('/').map(Number);
  const isCompound = noteValue >= 8 && beatCount % 6 === 0;
  const beatsPerPulse = isCompound ? 3 : Math.max(1, noteValue / 4);
  return { beatCount, beatDurationMs: MS_PER_MINUTE / bpm / beatsPerPulse };
}

/** Returns the `{ beatIndex, remainingMs }` of the beat at `elapsedMs` after the first downbeat. */
export function getBeatAt({ beatCount, beatDurationMs }, elapsedMs) {
  const elapsedBeatCount = Math.floor(elapsedMs / beatDurationMs);
  return {
    beatIndex: elapsedBeatCount % beatCount,
    remainingMs: (elapsedBeatCount + 1) * beatDurationMs - elapsedMs,
  };
}
