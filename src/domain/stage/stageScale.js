export const STAGE_SCALE_RANGE = { min: 1.5, max: 3, step: 0.25 };

/** Returns the font scale of STAGE_SCALE_RANGE that is nearest to `scale`. */
export function snapStageScale(scale) {
  const { min, max, step } = STAGE_SCALE_RANGE;
  return Math.min(max, Math.max(min, Math.round(scale / step) * step));
}
