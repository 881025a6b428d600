import Clipboard from '@react-native-clipboard/clipboard';
import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Platform, Share} from 'react-native';
import type {Sharing} from '../types/sharing';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

export const sharing: Sharing = {
  async copyText(text) {
    Clipboard.setString(text);
  },

  async shareLink({title, url}) {
    // Android ignores `url`.
    await Share.share(
      Platform.OS === 'ios'
        ? {message: title, url}
        : {title, message: `${title}\n${url}`},
    );
    return 'shared';
  },

  async saveFile({name, mimeType, content}) {
    const file = new File(
      Paths.cache,
      name.replace(RESERVED_FILE_NAME_CHARACTERS, '_'),
    );
    file.create({overwrite: true});
    file.write(content);
    await shareAsync(file.uri, {mimeType, dialogTitle: name});
  },
};
