import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { useServices } from '../../../contexts/ServicesContext';
import { useLibraryStore } from '../../../contexts/StoresContext';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { SetlistEditor } from './SetlistEditor';
import { createInitialState } from './setlistForm';

/** Edits the setlist `setlistId`, a new copy of `sourceSetlistId`, or else a new empty setlist. */
export function SetlistEditScreen({ navigation, route }) {
  const { setlistId, sourceSetlistId } = route.params ?? {};
  const { t } = useTranslation();
  const { createId } = useServices();
  const isTablet = useIsTablet();
  const setlist = useLibraryStore((state) => state.setlistsById[setlistId]);
  const sourceSetlist = useLibraryStore((state) => state.setlistsById[sourceSetlistId]);
  // Read once, so that a bandmate's edit that arrives meanwhile becomes a conflict.
  const [initialState] = useState(() =>
    createInitialState({ setlist, sourceSetlist, createId, t }),
  );
  const isNew = initialState.id !== setlistId;

  function leaveEditor() {
    const params = { setlistId: initialState.id };
    if (!isNew) navigation.goBack();
    else if (isTablet) navigation.popTo('Tabs', { screen: 'Setlists', params });
    else navigation.replace('Setlist', params);
  }

  return (
    <Screen>
      <SetlistEditor
        initialState={initialState}
        isNew={isNew}
        warning={setlist?.deletedAt ? t('setlists.edit.deletedMeanwhile') : null}
        onSaved={leaveEditor}
      />
    </Screen>
  );
}
