import {resolveLanguage} from '@finalka/domain/common/language';
import {useEffect, useState} from 'react';
import type {Device} from '../device/types/device';
import {restoreStores} from '../store/persistedStores';
import {usePreferenceStore} from '../store/preferenceStore';
import {setLanguage} from '../utils/i18n';

/** Restores the saved state and follows the language preference. Returns true once screens can render. */
export function useStartup(device: Device): boolean {
  const [isRestored, setIsRestored] = useState(false);
  const [hasLanguage, setHasLanguage] = useState(false);
  const preference = usePreferenceStore(({language}) => language);

  useEffect(() => {
    restoreStores(device.storage).then(() => setIsRestored(true));
  }, [device]);

  useEffect(() => {
    if (isRestored) {
      const language =
        preference === 'system'
          ? resolveLanguage(device.getLanguageTags())
          : preference;
      setLanguage(language).then(() => setHasLanguage(true));
    }
  }, [device, isRestored, preference]);

  return hasLanguage;
}
