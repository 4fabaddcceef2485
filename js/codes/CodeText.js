/** E119 → E11.9. Codes are stored and passed around without their dot. */
export const dotted = (code) => (code.length > 3 ? `${code.slice(0, 3)}.${code.slice(3)}` : code);
