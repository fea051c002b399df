export function ChangePinScreen() {
  return null;
}
