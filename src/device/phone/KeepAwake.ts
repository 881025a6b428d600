import {useKeepAwake} from 'expo-keep-awake';

export function KeepAwake(): null {
  // Deactivation rejects on Android when the activity is already destroyed.
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
}
