import Clipboard from '@react-native-clipboard/clipboard';
import {Share} from 'react-native';

/** Resolves with no result, because Android reports a dismissal as a share. */
async function shareText(text) {
  await Share.share({message: text});
}

async function copyText(text) {
  Clipboard.setString(text);
}

export const shareService = {shareText, copyText};
