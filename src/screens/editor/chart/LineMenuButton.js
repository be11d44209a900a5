import { useTranslation } from 'react-i18next';
import { MAX_ITEM_NOTE_LENGTH } from '../../../../functions/shared/limits';
import { IconButton } from '../../../components/IconButton';
import {
  convertToChordLine,
  convertToLyricLine,
  formatChordLine,
  replaceChordLine,
} from '../../../domain/editor/chordOnlyLine';
import { insertChordLine, removeLine } from '../../../domain/editor/sectionEdits';
import { useOverlays } from '../../../hooks/useOverlays';

const MAX_TYPED_LINE_LENGTH = 500;

export function LineMenuButton({ store, address, line, style, onAddChord }) {
  const { t } = useTranslation();
  const { openMenu, requestText } = useOverlays();
  const { editLine, editSections } = store.getState();
  const lineText = line.chordOnly ? formatChordLine(line) : line.text.trim();
  const title = lineText || t('editor.line.empty');

  /** Returns a menu item that asks for text and sets the line to `applyText(line, text)`. */
  function createTextItem({ label, icon, applyText, ...inputProps }) {
    const onSubmit = (text) => editLine(address, (current) => applyText(current, text));
    const sheetProps = { title: label, maxLength: MAX_TYPED_LINE_LENGTH, onSubmit, ...inputProps };
    return { label, icon, onPress: () => requestText(sheetProps) };
  }

  function listChordLineItems() {
    return [
      createTextItem({
        label: t('editor.line.typeChords'),
        icon: 'keypad-outline',
        applyText: replaceChordLine,
        initialText: lineText,
        hint: t('editor.line.typeChordsHint'),
        autoCapitalize: 'words',
        autoCorrect: false,
      }),
      createTextItem({
        label: t('editor.line.addWords'),
        icon: 'text-outline',
        applyText: convertToLyricLine,
        isRequired: true,
      }),
    ];
  }

  function listLyricLineItems() {
    return [
      { label: t('editor.line.addChordAtEnd'), icon: 'add-circle-outline', onPress: onAddChord },
      {
        label: t('editor.line.makeChordOnly'),
        description: t('editor.line.makeChordOnlyHint'),
        icon: 'musical-notes-outline',
        onPress: () => editLine(address, convertToChordLine),
      },
    ];
  }

  function openLineMenu() {
    const items = [
      ...(line.chordOnly ? listChordLineItems() : listLyricLineItems()),
      createTextItem({
        label: t('editor.line.note'),
        icon: 'chatbox-outline',
        applyText: (current, note) => ({ ...current, note: note || undefined }),
        initialText: line.note,
        maxLength: MAX_ITEM_NOTE_LENGTH,
      }),
      {
        label: t('editor.line.insertAbove'),
        icon: 'arrow-up-outline',
        onPress: () => editSections((sections) => insertChordLine(sections, address)),
      },
      {
        label: t('editor.line.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => editSections((sections) => removeLine(sections, address)),
      },
    ];
    openMenu({ title, items });
  }

  return (
    <IconButton
      variant="plain"
      icon="ellipsis-vertical"
      iconSize={16}
      color="textTertiary"
      label={t('editor.line.options', { line: title })}
      style={style}
      onPress={openLineMenu}
    />
  );
}
