import { Text } from 'react-native';
import { FONTS } from '../../constants/theme';

/** Returns the React Native style for a text style from `createChartMetrics`. */
export function getFontStyle({ font, fontSize, lineHeight }) {
  return { fontFamily: FONTS[font], fontSize, lineHeight, includeFontPadding: false };
}

/** Returns `text` with no-break spaces, which no platform trims, collapses or wraps at. */
export function preserveSpaces(text) {
  return text.replace(/[ \t\r\n]/g, '\u00a0');
}

/** JetBrains Mono draws "|-" and "---" as one sign. Its en dash is as wide and joins nothing. */
export function preventLigatures(text) {
  return text.replaceAll('-', '\u2013');
}

/** Returns `text` as a row of `kind` from `layoutChart` draws it. */
export function formatRowText(text, kind) {
  return preserveSpaces(kind === 'tablature' ? preventLigatures(text) : text);
}

/** One line of text at the exact size that the layout measured. */
export function ChartText(textProps) {
  return <Text allowFontScaling={false} numberOfLines={1} ellipsizeMode="clip" {...textProps} />;
}
