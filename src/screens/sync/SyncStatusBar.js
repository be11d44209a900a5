export function SyncStatusBar() {
  return null;
}
