// The key that a browser's user expects of each role, where react-native-web does not answer it.
const UNANSWERED_KEYS = {tab: ' ', radio: ' ', checkbox: ' ', menuitem: ' ', link: 'Enter'};

/** A control's props, with an onKeyDown if its role needs one. */
export function pressOnKey(props) {
  const key = UNANSWERED_KEYS[props.role];

  function onKeyDown(event) {
    if (event.key === key) {
      event.preventDefault();
      if (!event.repeat) {
        props.onPress();
      }
    }
  }

  return key && !props.disabled ? {...props, onKeyDown} : props;
}
