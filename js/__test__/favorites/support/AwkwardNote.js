export const AWKWARD_NOTE = [
  `  O'Brien said "see E11.65" and “it’s fine” \\ 100% ?1 :name`,
  "'); DROP TABLE favorite; --",
  '',
  '<b>bold</b> <img src=x> &amp; **stars** [link](page)',
  '\t糖尿病 السكري मधुमेह диабет e\u0301 👩🏽‍⚕️ ',
].join('\n');
