import {ReplaceScreen} from './attention/ReplaceScreen.js';
import {FavoritesScreen} from './list/FavoritesScreen.js';
import {ImportScreen} from './transfer/ImportScreen.js';
import {ShareScreen} from './transfer/ShareScreen.js';

export const favoritesScreens = {
  favorites: () => FavoritesScreen,
  replaceFavorite: () => ReplaceScreen,
  shareFavorites: () => ShareScreen,
  importFavorites: () => ImportScreen,
};
