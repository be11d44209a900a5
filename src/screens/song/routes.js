export const SONG_ROUTES = [];
