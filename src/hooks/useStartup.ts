import {resolveLanguage} from '@finalka/domain/common/language';
import {useEffect, useState} from 'react';
import type {Device} from '../device/types/device';
import {restoreStores} from '../store/persistedStores';
import {usePreferenceStore} from '../store/preferenceStore';
import {setLanguage} from '../utils/i18n';

type StartupStage = 'restoringStores' | 'loadingLanguage' | 'ready';

function applyLanguagePreference(device: Device): Promise<void> {
  const {language} = usePreferenceStore.getState();
  return setLanguage(
    language === 'system'
      ? resolveLanguage(device.getLanguageTags())
      : language,
  );
}

/** Restores the saved stores, then loads the language and follows its preference. */
export function useStartup(device: Device): StartupStage {
  const [stage, setStage] = useState<StartupStage>('restoringStores');

  useEffect(() => {
    restoreStores(device.storage).then(async () => {
      setStage('loadingLanguage');
      await applyLanguagePreference(device);
      setStage('ready');
    });
  }, [device]);

  useEffect(() => {
    if (stage !== 'ready') {
      return;
    }
    return usePreferenceStore.subscribe(({language}, previous) => {
      if (language !== previous.language) {
        applyLanguagePreference(device);
      }
    });
  }, [device, stage]);

  return stage;
}
