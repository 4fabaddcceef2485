export const growingInputStyle = {fieldSizing: 'content'};
