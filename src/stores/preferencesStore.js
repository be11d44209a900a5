import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { PATCH_SCHEMAS } from '../lib/sync/preferenceRecords';
import { startPreferencesSync } from '../lib/sync/preferencesSync';

const DEFAULT_PROFILE = {
  displayName: '',
  language: null,
  defaultRole: 'guitar',
  spelling: 'auto',
  theme: 'dark',
};

export const DEFAULT_SONG_PREFERENCES = {
  transpose: 0,
  transposeBaseKey: null,
  capo: null,
  spelling: null,
  privateNote: null,
};

const SIGNED_OUT_PREFERENCES = {
  profile: DEFAULT_PROFILE,
  songPreferencesById: {},
  pendingCount: 0,
};

/** Returns `fields` over `defaults`, as the object `previous` if that has the same values. */
function completeFields(defaults, fields, previous) {
  const completed = { ...defaults, ...fields };
  return shallow(completed, previous) ? previous : completed;
}

/** The user's profile and per-song preferences. The actions throw on an invalid `patch`. */
export function createPreferencesStore(context) {
  let preferencesSync = null;

  const store = createStore((setState) => ({
    ...SIGNED_OUT_PREFERENCES,

    /** While signed out, the change lasts until the next sign-in. */
    updateProfile(patch) {
      const fields = PATCH_SCHEMAS.profile.parse(patch);
      if (preferencesSync) preferencesSync.updateProfile(fields);
      else setState(({ profile }) => ({ profile: { ...profile, ...fields } }));
    },

    updateSongPreferences(songId, patch) {
      preferencesSync?.updateSongPreferences(songId, PATCH_SCHEMAS.songPreferences.parse(patch));
    },
  }));

  function handleChange(tableName, entries, pendingCount) {
    const state = store.getState();
    if (tableName === 'profile') {
      const profile = completeFields(DEFAULT_PROFILE, entries[0]?.[1], state.profile);
      store.setState({ profile, pendingCount });
      return;
    }
    const songPreferencesById = { ...state.songPreferencesById };
    for (const [songId, fields] of entries) {
      const previous = songPreferencesById[songId];
      songPreferencesById[songId] = completeFields(DEFAULT_SONG_PREFERENCES, fields, previous);
    }
    store.setState({ songPreferencesById, pendingCount });
  }

  /** Resolves, once the stored preferences are in the store, with the function that closes them. */
  async function openUser(userScope) {
    preferencesSync = await startPreferencesSync(context, userScope, handleChange);
    return () => {
      preferencesSync.stopSync();
      preferencesSync = null;
      store.setState(SIGNED_OUT_PREFERENCES);
    };
  }

  return { store, openUser };
}
