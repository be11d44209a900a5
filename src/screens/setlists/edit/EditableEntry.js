import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { BreakRow } from '../../../components/setlist/BreakRow';
import { SetHeading } from '../../../components/setlist/SetHeading';
import { SetlistSongRow } from '../../../components/setlist/SetlistSongRow';
import { Touchable } from '../../../components/Touchable';
import { useOverlays } from '../../../hooks/useOverlays';
import { OptionsButton } from '../OptionsButton';
import { DragHandle } from './DragHandle';
import { createEntryMenu, getEntryName } from './entryMenus';

/** A song's row shows no numbers here, so the songs that a split renumbers need no render. */
function getVisibleFields(entry) {
  if (entry.kind !== 'song') return entry;
  const { item, song, position, isLastInSet } = entry;
  return { item, song, isFirstInSet: position === 1, isLastInSet };
}

/** Every edit creates new entry objects, so they are compared by their fields. */
function arePropsEqual(previous, next) {
  return (
    previous.actions === next.actions &&
    shallow(getVisibleFields(previous.entry), getVisibleFields(next.entry))
  );
}

/** A set heading, song or break with its edit controls. */
export const EditableEntry = memo(function EditableEntry({ entry, actions }) {
  const { t } = useTranslation();
  const { openMenu } = useOverlays();
  const name = getEntryName(entry, t);
  const openEntryMenu = () => openMenu(createEntryMenu(entry.id, actions, t));
  const optionsButton = <OptionsButton name={name} onPress={openEntryMenu} />;
  const rowProps = { entry, leading: <DragHandle />, trailing: optionsButton };

  if (entry.kind === 'song') return <SetlistSongRow {...rowProps} onPress={openEntryMenu} />;
  if (entry.kind === 'break') return <BreakRow {...rowProps} />;

  const addSongs = () => actions.addSongsToSet(entry);
  return (
    <View>
      <SetHeading
        set={entry}
        trailing={
          <>
            <IconButton
              variant="plain"
              icon="add-circle-outline"
              color="accent"
              label={t('setlists.edit.addSongsTo', { name })}
              onPress={addSongs}
            />
            {optionsButton}
          </>
        }
      />
      {entry.songEntries.length === 0 && (
        <Touchable onPress={addSongs}>
          <Card>
            <AppText color="textTertiary" isCentered>
              {t('setlists.edit.emptySet')}
            </AppText>
          </Card>
        </Touchable>
      )}
    </View>
  );
}, arePropsEqual);
