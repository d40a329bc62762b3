// Codes match whatever their letter case. They are folded here and never in
// SQL, where lower() depends on the database's locale.
export const foldCode = code => code.trim().normalize('NFC').toLowerCase();

// Search also ignores accents, so that "epicerie" finds "Épicerie".
export const foldSearch = text =>
  foldCode(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
