export function SongDetail() {
  return null;
}
