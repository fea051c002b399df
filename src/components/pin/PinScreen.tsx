export function PinScreen() {
  return null;
}
