import { createStore } from 'zustand/vanilla';
import { subscribeToBand, subscribeToMembers } from '../lib/firebase/bands';
import { getBandTables } from '../lib/sync/storedFormats';

const EMPTY_BAND = { band: null, members: [] };

/** The band document and its memberships, mirrored on the device. */
export function createBandStore({ firebase, database, callServer }) {
  let bandId = null;

  const store = createStore(() => ({
    ...EMPTY_BAND,
    callBandFunction: (name, input) => callServer(name, { ...input, bandId }),
  }));

  function openBand(scope) {
    const tables = getBandTables(scope);
    let subscriptions = [];
    let isClosed = false;

    const createListener =
      (fieldName) =>
      (value, { fromCache }) => {
        // After an offline start the SDK's cache is empty, and must not replace the mirror.
        if (fromCache) return;
        database.bufferSingleRecord(tables[fieldName], value);
        store.setState({ [fieldName]: value });
      };

    async function loadBand() {
      const [band, members] = await Promise.all([
        database.readRecord(tables.band),
        database.readRecord(tables.members),
      ]);
      if (isClosed) return;
      subscriptions = [
        subscribeToBand(firebase, scope.bandId, createListener('band')),
        subscribeToMembers(firebase, scope.bandId, createListener('members')),
      ];
      store.setState({ band, members: members ?? [] });
    }

    bandId = scope.bandId;
    loadBand();
    return () => {
      isClosed = true;
      bandId = null;
      subscriptions.forEach((cancelSubscription) => cancelSubscription());
      store.setState(EMPTY_BAND);
    };
  }

  return { store, openBand };
}
