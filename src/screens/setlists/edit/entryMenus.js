import { canMoveEntry, getBreaksBefore } from '../../../domain/setlist/editEntries';
import { canSplitSet } from '../../../domain/setlist/editItems';
import { formatBreak, formatSetName } from '../../../lib/formatting';

export function getEntryName(entry, t) {
  if (entry.kind === 'set') return formatSetName(entry, t);
  return entry.kind === 'break' ? formatBreak(entry, t) : entry.song.title;
}

function createNoteOption({ entry, actions, t }) {
  return {
    icon: 'chatbox-outline',
    label: entry.item?.note ? t('setlists.edit.editNote') : t('setlists.edit.addNote'),
    onPress: () => actions.editNote(entry, getEntryName(entry, t)),
  };
}

function createAddBreakOption({ entry, actions, t }) {
  return {
    icon: 'cafe-outline',
    label: t('setlists.edit.addBreakBefore'),
    onPress: () => actions.addBreakBefore(entry),
  };
}

function createRemoveOption({ entry, actions }, label) {
  const onPress = () => actions.removeEntry(entry);
  return { icon: 'trash-outline', label, isDestructive: true, onPress };
}

function createMoveOptions({ entry, entries, actions, t }) {
  return [
    { offset: -1, icon: 'chevron-up', label: t('setlists.edit.moveUp') },
    { offset: 1, icon: 'chevron-down', label: t('setlists.edit.moveDown') },
  ]
    .filter(({ offset }) => canMoveEntry(entries, entry.id, offset))
    .map(({ offset, ...option }) => ({
      ...option,
      onPress: () => actions.moveEntry(entry, offset),
    }));
}

function createSongOptions(context) {
  const { entry, actions, t } = context;
  const { item, song } = entry;
  return [
    createNoteOption(context),
    {
      icon: 'swap-vertical',
      label: t('setlists.edit.key'),
      description:
        entry.key !== song.key &&
        t('setlists.edit.changedKey', { key: entry.key, songKey: song.key }),
      onPress: () => actions.editKey(entry),
    },
    (item.hasSegue || !entry.isLastInSet) && {
      icon: 'arrow-down',
      label: item.hasSegue ? t('setlists.edit.removeSegue') : t('setlists.edit.addSegue'),
      onPress: () => actions.toggleSegue(entry),
    },
    canSplitSet(entry) && {
      icon: 'cut-outline',
      label: t('setlists.edit.splitSet'),
      onPress: () => actions.splitSet(entry),
    },
    canSplitSet(entry) && createAddBreakOption(context),
    ...createMoveOptions(context),
    createRemoveOption(context, t('setlists.edit.removeSong')),
  ];
}

function createSetOptions(context) {
  const { entry, entries, actions, t } = context;
  const isFirstSet = entry.setNumber === 1;
  const isEmpty = entry.songEntries.length === 0;
  const isAfterBreak = getBreaksBefore(entries, entry.id).length > 0;
  return [
    {
      icon: 'pencil-outline',
      label: t('setlists.edit.renameSet'),
      onPress: () => actions.renameSet(entry),
    },
    createNoteOption(context),
    !isFirstSet && !isAfterBreak && createAddBreakOption(context),
    !isFirstSet &&
      !isEmpty && {
        icon: 'git-merge-outline',
        label: t('setlists.edit.mergeSet'),
        description: isAfterBreak
          ? t('setlists.edit.mergeSetAndBreakDescription')
          : t('setlists.edit.mergeSetDescription'),
        onPress: () => actions.mergeSet(entry),
      },
    isEmpty && createRemoveOption(context, t('setlists.edit.removeSet')),
  ];
}

function createBreakOptions(context) {
  const { entry, actions, t } = context;
  return [
    {
      icon: 'time-outline',
      label: t('setlists.edit.breakLength'),
      onPress: () => actions.editBreakLength(entry),
    },
    ...createMoveOptions(context),
    createRemoveOption(context, t('setlists.edit.removeBreak')),
  ];
}

const OPTION_FACTORIES = {
  song: createSongOptions,
  set: createSetOptions,
  break: createBreakOptions,
};

/** Returns the `openMenu` props for `entryId`. `actions` is the result of `createItemActions`. */
export function createEntryMenu(entryId, actions, t) {
  const entries = actions.getEntries();
  const entry = entries.find(({ id }) => id === entryId);
  const context = { entry, entries, actions, t };
  return { title: getEntryName(entry, t), items: OPTION_FACTORIES[entry.kind](context) };
}
