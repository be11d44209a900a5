export function LiveSessionBar() {
  return null;
}
