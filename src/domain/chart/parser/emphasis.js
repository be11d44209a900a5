const EMPHASIS_PATTERN = /(^| )(\*{1,2}|_{1,2})([^*_ ][^*_]*)\2(?= |$)/g;

/**
 * Removes the bold and italic markers of chat apps and Markdown, which take up no column.
 *
 * @example removeEmphasis('**Key:** G') // 'Key: G'
 */
export function removeEmphasis(text) {
  return /[*_]/.test(text) ? text.replace(EMPHASIS_PATTERN, '$1$3') : text;
}
