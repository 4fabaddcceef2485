const MODIFIER = / ?(\((?:[^()]|\([^()]*\))*\)|\[.*?\])(?![a-z])|\([^()]*\)/g;

/** A title or reference without its nonessential modifiers and bracketed synonyms. */
export const essentialText = (text) => text.replace(MODIFIER, '').trim();

/** A text's words, without case, accents or possessives. */
export const plainWords = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’](s\b)?/g, '')
    .split(/[^a-z\d]+/)
    .filter(Boolean);

/** A title in parts, of which every second is a run of nonessential modifiers. */
export const splitAtModifiers = (title) => title.split(/((?: ?\((?:[^()]|\([^()]*\))*\))+)/);
