import type {ComponentType} from 'react';
import {View} from 'react-native';
import {Spinner} from '../components/Spinner';
import {loadLazily} from '../utils/loadLazily';

/** Loads the screen `name` when it is first opened, and shows a spinner meanwhile. */
export function loadScreen<Name extends string, Props extends object>(
  loadModule: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
  name: Name,
): ComponentType<Props> {
  return loadLazily<Props>(
    async () => (await loadModule())[name],
    <View className="flex-1 items-center justify-center bg-page">
      <Spinner />
    </View>,
  );
}
