// An imported name must not move the cursor or recolour the terminal.
export const printable = text => text.replace(/\p{Cc}/gu, ' ');
