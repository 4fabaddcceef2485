// The phone. Dragging.web.js gives the browser the same names.

/** For a draggable list inside a scrolling page. */
export const dragListProps = {scrollEnabled: false};

export const dragHandleProps = {accessible: false};
