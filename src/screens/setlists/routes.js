export const SETLIST_ROUTES = [];
