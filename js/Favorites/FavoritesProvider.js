export function FavoritesProvider({children}) {
  return children;
}
