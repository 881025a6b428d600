import {
  getLegalPagePath,
  type LegalPageName,
} from '@finalka/domain/legal/pages';
import {Linking} from 'react-native';
import {useServerClient} from '../services/ServerClient';
import {getLanguage} from '../utils/i18n';

export function useOpenLegalPage(): (name: LegalPageName) => void {
  const {serverUrl} = useServerClient();
  return name =>
    Linking.openURL(
      `${serverUrl}${getLegalPagePath(name)}?lang=${getLanguage()}`,
    );
}
