// On the phone, Modal itself frees its lists from any list that it opens in.
export {Fragment as OutsideLists} from 'react';
