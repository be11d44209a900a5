const CONTENT_KINDS = ['text', 'chords', 'line'];

function isContent(token) {
  return CONTENT_KINDS.includes(token.kind);
}

function buildMetadata({ subtitle, ...metadata }, notes) {
  if (subtitle && !metadata.artist) {
    metadata.artist = subtitle;
  }
  const noteLines = subtitle && subtitle !== metadata.artist ? [subtitle, ...notes] : notes;
  return noteLines.length > 0 ? { ...metadata, notes: noteLines.join('\n') } : metadata;
}

/**
 * Takes the metadata out of `tokens`, and returns `{ metadata, bodyTokens }`. The first statement of
 * a field counts. A later one, such as a key change, is kept as a cue or in the notes.
 */
export function extractMetadata(tokens) {
  const firstContentIndex = tokens.findIndex(isContent);
  const lastContentIndex = tokens.findLastIndex(isContent);
  const notes = [];
  const bodyTokens = [];
  const fields = {};

  tokens.forEach((token, index) => {
    if (token.kind !== 'metadata') {
      bodyTokens.push(token);
      return;
    }
    const fieldNames = Object.keys(token.fields);
    const isRestated = fieldNames.some(
      (name) => name in fields && fields[name] !== token.fields[name],
    );
    const isInsideSong = index > firstContentIndex && index < lastContentIndex;
    const isCue = !token.isDirective && fieldNames.length === 0;
    const { key, title, artist } = token.fields;
    if (isInsideSong && (title || artist) && !token.isDirective) {
      // "Band: hey, hey" says who sings the line.
      bodyTokens.push({ kind: 'text', text: token.text });
    } else if (isInsideSong && (isRestated || key || isCue)) {
      bodyTokens.push({ kind: 'comment', text: token.text });
    } else {
      for (const name of fieldNames) {
        fields[name] ??= token.fields[name];
      }
      notes.push(isRestated ? token.text : token.note);
    }
  });
  const statedNotes = notes.filter((note) => note !== null);
  return { metadata: buildMetadata(fields, statedNotes), bodyTokens };
}
