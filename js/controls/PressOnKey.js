import {spokenRole} from '../platform/Roles';

// The key that a browser's user expects of each role, where react-native-web does not answer it.
const UNANSWERED_KEYS = {tab: ' ', radio: ' ', checkbox: ' ', menuitem: ' ', link: 'Enter'};

/** A control's props, with its role as the host's screen reader knows it, and an onKeyDown if that role needs one. */
export function pressOnKey(props) {
  const role = spokenRole(props.role);
  const key = UNANSWERED_KEYS[role];

  function onKeyDown(event) {
    if (event.key === key) {
      event.preventDefault();
      if (!event.repeat) {
        props.onPress();
      }
    }
  }

  return {...props, ...(role && {role}), ...(key && !props.disabled && {onKeyDown})};
}
