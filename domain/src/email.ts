/** A local part, `@`, and a domain with a dot. Letters outside ASCII are valid in both. */
export const EMAIL_PATTERN = /^[^\s@,;<>\p{C}]+@[^\s@,;<>.\p{C}]+(?:\.[^\s@,;<>.\p{C}]+)+$/u;
