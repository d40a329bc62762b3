import {Share} from 'react-native';
import {LINK} from '../../constants/strings/accounts';

// The system's share sheet offers Copy too.
export const passOn = {
  title: LINK.share,
  icon: 'share-variant-outline',
  send: link => Share.share({message: link}),
};
