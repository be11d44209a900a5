import { RADIUS } from '../constants/theme';

/** Returns the style of the bordered row around a text input or a picker, in the theme's `colors`. */
export function createInputFrameStyle(colors) {
  return {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
}
