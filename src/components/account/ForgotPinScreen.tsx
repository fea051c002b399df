export function ForgotPinScreen() {
  return null;
}
