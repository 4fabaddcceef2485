/** For a Pressable's onKeyDown. In a browser it answers Space by itself only when its role is button. */
export const pressOnSpace = ({role = 'button', disabled, onPress}) =>
  role === 'button' || disabled
    ? undefined
    : (event) => {
        if (event.key === ' ') {
          event.preventDefault();
          if (!event.repeat) {
            onPress();
          }
        }
      };
