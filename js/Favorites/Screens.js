import {FavoritesScreen} from './FavoritesScreen.js';

export const favoritesScreens = {favorites: FavoritesScreen};
