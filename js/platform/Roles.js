import {Platform} from 'react-native';

// React Native gives VoiceOver no trait for the roles tab, tablist and menuitem.
const isIos = Platform.OS === 'ios';

/** The role under which this host's screen reader announces a control. */
export const spokenRole = (role) => (isIos && ['tab', 'menuitem'].includes(role) ? 'button' : role);

/** For the View around a row of tabs. */
export const tabListProps = isIos ? {accessibilityRole: 'tabbar', collapsable: false} : {role: 'tablist'};
