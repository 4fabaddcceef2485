export function PracticeTab() {
  return null;
}
