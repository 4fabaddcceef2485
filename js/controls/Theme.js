import {textScale} from '../platform';

export const colors = {
  page: '#ffffff',
  text: '#1a1a1a',
  secondary: '#6e6e6e',
  inverse: '#ffffff',
  // Too pale for text on white.
  outline: '#1db3b3',
  accent: '#147a7a',
  chosenFill: '#c9ffff',
  chosenOutline: '#5ed4d4',
  sectionFill: '#f2f2f2',
  divider: '#dddddd',
  inputOutline: '#8a8a8a',
  bar: '#333333',
  scrim: 'rgba(0, 0, 0, 0.45)',
  warning: '#986300',
  warningFill: '#fff8e8',
  error: '#de0000',
  errorFill: '#fff5f5',
  done: '#008000',
  doneFill: '#f1faf1',
};

export const radii = {panel: 22.5, card: 10, tile: 7.5, pill: 24};
export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24};

export const TOUCH_TARGET = 48;
export const OUTLINE_WIDTH = 1.5;
export const TAB_BAR_HEIGHT = 64;

export const codeFonts = {regular: 'AtkinsonHyperlegible-Regular', bold: 'AtkinsonHyperlegible-Bold'};

/** A font size and its line height. `maxScale` caps how far the user's text size enlarges it. */
export function textSize(points, maxScale = Infinity) {
  const fontSize = points * Math.min(textScale, maxScale);
  return {fontSize, lineHeight: Math.round(fontSize * 1.375)};
}

/** Centres content on a tablet. */
export const column = {width: '100%', maxWidth: 720, alignSelf: 'center'};

/** For whatever scrolls: its end can be brought clear of the Undo bar. */
export const scrollContent = {...column, paddingBottom: 2 * TAB_BAR_HEIGHT + space.s};

export const pressedLook = {opacity: 0.6};

/** The pale ground on which text of this tone keeps its contrast. */
export const fillFor = (tone) => ({backgroundColor: colors[`${tone}Fill`] ?? colors.sectionFill});
