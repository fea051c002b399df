export function StartersScreen() {
  return null;
}
