export function ProudScreen() {
  return null;
}
