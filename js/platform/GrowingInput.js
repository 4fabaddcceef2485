// A phone's multiline input grows with its text by itself.
export const growingInputStyle = {};
