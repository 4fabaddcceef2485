import {Page} from '../controls/Page.js';

export function FavoritesScreen() {
  return <Page testID="favorites-screen" title="Favorites" />;
}
