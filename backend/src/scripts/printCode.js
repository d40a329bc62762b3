export const printCode = ({email, code}) =>
  console.log(`One-time code for ${email}: ${code}`);
