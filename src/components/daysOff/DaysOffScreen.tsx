export function DaysOffScreen() {
  return null;
}
