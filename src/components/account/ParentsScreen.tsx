export function ParentsScreen() {
  return null;
}
