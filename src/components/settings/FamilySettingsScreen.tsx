export function FamilySettingsScreen() {
  return null;
}
