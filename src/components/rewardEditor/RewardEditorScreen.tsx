export function RewardEditorScreen() {
  return null;
}
