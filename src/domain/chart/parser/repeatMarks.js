import { MAX_SECTION_REPEAT } from '../../../../functions/shared/limits';

const REPEAT = '[x×] ?(\\d{1,3})|(\\d{1,3}) ?(?:[x×]|times|kez|kere|defa)|twice';
const REPEAT_MARK = `[([]?(?:(?:repeat|play) )?(?:${REPEAT})[)\\]]?`;
const WHOLE_MARK_PATTERN = new RegExp(`^${REPEAT_MARK}$`, 'i');
const TRAILING_MARK_PATTERN = new RegExp(`(?:^| |(?=[([×]))${REPEAT_MARK}$`, 'i');

/** Returns whether `text` is a repeat mark such as "x2", "(4x)" or "2 kez". */
export function isRepeatMark(text) {
  return WHOLE_MARK_PATTERN.test(text);
}

/**
 * Takes a trailing repeat mark off `text`. A count that a section cannot hold stays in the text.
 *
 * @example splitRepeatMark('Outro (4x)') // { text: 'Outro', repeat: 4 }
 */
export function splitRepeatMark(text) {
  const match = TRAILING_MARK_PATTERN.exec(text);
  const repeat = match && Number(match[1] ?? match[2] ?? 2);
  const isInsideRemark = match && /[)\]]/.test(match[0]) && !/[([]/.test(match[0]);
  if (!repeat || repeat > MAX_SECTION_REPEAT || isInsideRemark) {
    return { text, repeat: null };
  }
  return { text: text.slice(0, match.index).trimEnd(), repeat };
}
