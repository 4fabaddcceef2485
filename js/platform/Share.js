import {Platform, Share} from 'react-native';

/**
 * In characters. Android sends the text through a buffer of 1 MB that the whole app shares, at two bytes a character,
 * and warns that far less can overfill it. Apple states no limit.
 */
export const SHARE_LIMIT = Platform.OS === 'android' ? 100000 : Infinity;

/** Opens the share sheet. The name is offered as the subject. */
export const shareCsv = (name, text) => Share.share({title: name, message: text}, {subject: name});
