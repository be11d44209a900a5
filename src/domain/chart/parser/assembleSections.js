import { mergeChordLine } from './chordLine';

const NOTE_SEPARATOR = '; ';
const STANZA_HEADER = { type: 'verse', label: '', repeat: 1 };

function appendNote(target, note) {
  if (note) {
    target.note = target.note ? target.note + NOTE_SEPARATOR + note : note;
  }
}

function movePendingNotes(state, target) {
  if (state.pendingNotes.length > 0) {
    appendNote(target, state.pendingNotes.splice(0).join(NOTE_SEPARATOR));
  }
}

function startSection(state, { type, label, repeat, note, line }) {
  const id = `section-${state.sections.length + 1}`;
  state.section = { id, type, label, repeat, lines: line ? [line] : [] };
  state.sections.push(state.section);
  movePendingNotes(state, state.section);
  appendNote(state.section, note);
}

/** Comments that no line followed belong to the section's last line. */
function endSection(state) {
  const section = state.sections.at(-1);
  if (section) {
    movePendingNotes(state, section.lines.at(-1) ?? section);
  }
  state.section = null;
  state.isInEnvironment = false;
}

function addLine(state, line) {
  if (!state.section) {
    startSection(state, STANZA_HEADER);
  }
  movePendingNotes(state, line);
  state.section.lines.push(line);
}

function addText(state, { text }, previousToken) {
  if (previousToken?.kind !== 'chords') {
    addLine(state, { text, chordOnly: false, chords: [] });
    return;
  }
  const { line: chordLine, cueText } = previousToken;
  const line = mergeChordLine(chordLine, text);
  appendNote(line, chordLine.note);
  appendNote(line, cueText);
  state.section.lines.pop();
  state.section.lines.push(line);
}

function addComment(state, { text, isLineNote, isAboutPreviousLine }) {
  const lines = state.section?.lines;
  if (lines?.length === 0 && !isLineNote) {
    appendNote(state.section, text);
  } else if (lines && isAboutPreviousLine) {
    appendNote(lines.at(-1), text);
  } else {
    state.pendingNotes.push(text);
  }
}

/** `{comment: Chorus}` and `{start_of_chorus}`, in either order, start one section. */
function canMergeHeaders(section, header) {
  return section?.lines.length === 0 && section.type === header.type;
}

function addHeader(state, { header }) {
  const { section } = state;
  if (state.isInEnvironment && canMergeHeaders(section, header) && section.label === null) {
    state.sections.pop();
    startSection(state, { ...section, ...header, repeat: Math.max(section.repeat, header.repeat) });
  } else {
    startSection(state, header);
  }
}

function startEnvironment(state, { header }) {
  const { section } = state;
  const hasOwnLabel = header.label !== null && header.label !== section?.label;
  if (!state.isInEnvironment && canMergeHeaders(section, header) && !hasOwnLabel) {
    section.repeat = Math.max(section.repeat, header.repeat);
  } else {
    startSection(state, header);
  }
  state.isInEnvironment = true;
}

function addReference(state, token) {
  startEnvironment(state, token);
  endSection(state);
}

/** A blank line ends a stanza, and a section that is written on its header's line. */
function addBlank(state, token, previousToken) {
  const isComplete = state.section?.label === '' || previousToken?.header?.line;
  if (isComplete && !state.isInEnvironment) {
    endSection(state);
  }
}

const TOKEN_HANDLERS = {
  text: addText,
  chords: (state, { line }) => addLine(state, line),
  line: (state, { line }) => addLine(state, line),
  comment: addComment,
  header: addHeader,
  environmentStart: startEnvironment,
  environmentEnd: endSection,
  reference: addReference,
  blank: addBlank,
};

/** Groups the tokens of a chart's body into sections. */
export function assembleSections(tokens) {
  const state = { sections: [], section: null, isInEnvironment: false, pendingNotes: [] };
  tokens.forEach((token, index) => TOKEN_HANDLERS[token.kind](state, token, tokens[index - 1]));
  endSection(state);
  return state.sections;
}
