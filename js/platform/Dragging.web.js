// The browser. Dragging.js gives the phone the same names.

// The gesture library forbids touch scrolling over the list; only a scroller inside it allows that again.
export const dragListProps = {scrollEnabled: true};

export const dragHandleProps = {delayPressIn: 0, style: {touchAction: 'none', cursor: 'grab'}};
