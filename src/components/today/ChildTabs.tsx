export function ChildTabs() {
  return null;
}
