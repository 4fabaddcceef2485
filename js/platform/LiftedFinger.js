// A phone never gives one touch to two controls.
export const ignoreLift = () => {};
