// Accounting exports are on office computers, so only the browser picks files.
export const pickFile = null;
