import {ReplaceScreen} from './attention/ReplaceScreen.js';
import {FavoritesScreen} from './list/FavoritesScreen.js';

export const favoritesScreens = {favorites: FavoritesScreen, replaceFavorite: ReplaceScreen};
