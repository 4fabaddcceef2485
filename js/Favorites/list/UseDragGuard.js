import {useState} from 'react';
import {TAP_SLOP} from './SwipeRules.js';

function createDragGuard() {
  let start = null;
  let isDragging = false;
  // A browser sends its click just after the mouse is let go.
  const finish = () => setTimeout(() => (isDragging = false));
  return {
    unlessDragging: (action) => () => isDragging || action(),
    handlers: {
      onStartShouldSetResponderCapture({nativeEvent: {pageX, pageY}}) {
        start = {pageX, pageY};
        isDragging = false;
        return false;
      },
      onMoveShouldSetResponderCapture({nativeEvent: {pageX, pageY}}) {
        isDragging = start !== null && Math.hypot(pageX - start.pageX, pageY - start.pageY) > TAP_SLOP;
        return isDragging;
      },
      onResponderRelease: finish,
      onResponderTerminate: finish,
    },
  };
}

/**
 * A button takes a drag that ends inside it for a press. With `handlers` on a view around it,
 * `unlessDragging(action)` does not.
 */
export const useDragGuard = () => useState(createDragGuard)[0];
