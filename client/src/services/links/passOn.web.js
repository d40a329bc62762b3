import {LINK} from '../../constants/strings/accounts';

export const passOn = {
  title: LINK.copy,
  doneTitle: LINK.copied,
  icon: 'content-copy',
  send: link => navigator.clipboard.writeText(link),
};
