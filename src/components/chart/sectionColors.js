const COLOR_NAMES = {
  intro: 'success',
  verse: 'textTertiary',
  chorus: 'accent',
  bridge: 'sectionBridge',
  solo: 'success',
  outro: 'success',
  other: 'textTertiary',
};

/** Returns the name of the theme color that marks a section of `sectionType`. */
export function getSectionColorName(sectionType) {
  return COLOR_NAMES[sectionType];
}
