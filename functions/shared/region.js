/** Region of every Cloud Function. The Hosting rewrite in firebase.json names the same one. */
export const FUNCTIONS_REGION = 'europe-west1';
