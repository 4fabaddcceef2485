export function UpdatesProvider({children}) {
  return children;
}
