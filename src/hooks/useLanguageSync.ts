import {resolveLanguage} from '@finalka/domain/common/language';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useUpdateProfile} from './useAccount';
import {useCurrentUser} from './useCurrentUser';

/** Keeps the account's language, in which the server writes alerts, equal to the app's. */
export function useLanguageSync(): void {
  const language = resolveLanguage([useTranslation().i18n.language]);
  const {data: user, dataUpdatedAt} = useCurrentUser();
  const {mutate: updateProfile} = useUpdateProfile();
  const isOutdated = user !== undefined && user.language !== language;

  // With `dataUpdatedAt`, each later read of the account retries a failed update.
  useEffect(() => {
    if (isOutdated) {
      updateProfile({body: {language}});
    }
  }, [isOutdated, language, dataUpdatedAt, updateProfile]);
}
