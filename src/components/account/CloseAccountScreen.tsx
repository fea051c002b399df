export function CloseAccountScreen() {
  return null;
}
