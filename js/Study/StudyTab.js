export function StudyTab() {
  return null;
}
