// Every key and record shape in device storage. docs/sync.md says how to change one.

const FORMAT_VERSION = 1;

export const getUserPrefix = (userId) => `tutti/users/${userId}/`;
export const getBandsPrefix = (userId) => `${getUserPrefix(userId)}bands/`;
export const getBandPrefix = ({ userId, bandId }) => `${getBandsPrefix(userId)}${bandId}/`;

const isString = (value) => typeof value === 'string';
const isObject = (value) => typeof value === 'object' && value !== null;

/** Content is validated before it is stored, so this check only has to notice damage. */
function hasContent(value) {
  return (
    (isString(value?.title) && isString(value.sections)) ||
    (isString(value?.name) && Array.isArray(value.items))
  );
}

function isMirroredDocument(value) {
  return (
    Number.isInteger(value.version) &&
    Array.isArray(value.recentMutationIds) &&
    (value.isInvalid === true || hasContent(value))
  );
}

function isMutation(value) {
  return isString(value.id) && Number.isInteger(value.baseVersion) && hasContent(value.content);
}

function isPreferenceRecord({ serverFields, updatedAt, pendingFields }) {
  return isObject(serverFields) && Number.isFinite(updatedAt) && isObject(pendingFields);
}

/** A table is the set of records whose key is `prefix` followed by a record id. */
function defineTable(prefix, isValid = isObject) {
  return { prefix, isValid };
}

/** The record id in a table that has only one record. */
export const SINGLE_RECORD_ID = 'current';

export const DEVICE_TABLES = {
  /** `{ user: { id, email }, bandId }` */
  account: defineTable('tutti/account/', (value) => isString(value.user?.id)),
  /** The values of the deviceSettings store. */
  settings: defineTable('tutti/settings/'),
  /** Server time minus device time, in milliseconds. */
  clockOffset: defineTable('tutti/clockOffset/', Number.isFinite),
};

export function getUserTables(userId) {
  const prefix = getUserPrefix(userId);
  return {
    /** By user id: `{ serverFields, updatedAt, pendingFields }`. */
    profile: defineTable(`${prefix}profile/`, isPreferenceRecord),
    /** By song id, in the same shape. */
    songPreferences: defineTable(`${prefix}songPreferences/`, isPreferenceRecord),
    /** The listener's cursor, in epoch microseconds. */
    songPreferencesCursor: defineTable(`${prefix}songPreferencesCursor/`, Number.isFinite),
  };
}

export function getBandTables(scope) {
  const prefix = getBandPrefix(scope);
  return {
    /** The band document. */
    band: defineTable(`${prefix}band/`, (value) => isString(value.name)),
    /** The array of memberships. */
    members: defineTable(`${prefix}members/`, Array.isArray),
    /** The band's newest live session, ended or not. */
    latestSession: defineTable(`${prefix}latestSession/`, (value) =>
      Array.isArray(value.playedItems),
    ),
    /** By document id: the result of `parseServerDocument`. */
    songs: defineTable(`${prefix}songs/`, isMirroredDocument),
    setlists: defineTable(`${prefix}setlists/`, isMirroredDocument),
    /** By collection name: `{ cursorMicros, hasSynced }`. */
    checkpoints: defineTable(`${prefix}checkpoints/`, (value) =>
      Number.isFinite(value.cursorMicros),
    ),
    /** By "collectionName/documentId": the mutation described in mutations.js. */
    mutations: defineTable(`${prefix}mutations/`, isMutation),
    /** By mutation id: `{ id, collectionName, documentId, content }`. */
    refusals: defineTable(`${prefix}refusals/`, (value) => hasContent(value.content)),
    /** The string that marks this device's writes in `recentMutationIds`. */
    deviceId: defineTable(`${prefix}deviceId/`, isString),
    /** By draft key: any JSON value. */
    drafts: defineTable(`${prefix}drafts/`, () => true),
  };
}

export function encodeRecord(value) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns the value in `text`, or null if `text` is missing, corrupt or of an unknown format. */
export function decodeRecord(table, text) {
  try {
    const { formatVersion, value } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION && table.isValid(value) ? value : null;
  } catch {
    return null;
  }
}
