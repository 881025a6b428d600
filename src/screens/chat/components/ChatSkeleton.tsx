import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Skeleton} from '../../../components/Skeleton';

export function ChatSkeleton(): ReactElement {
  return (
    <View className="flex-1 justify-end gap-3 overflow-hidden p-5">
      <Skeleton className="h-16 w-56 rounded-3xl" />
      <Skeleton className="h-11 w-40 rounded-3xl" />
      <Skeleton className="h-11 w-48 self-end rounded-3xl" />
      <Skeleton className="h-20 w-60 rounded-3xl" />
    </View>
  );
}
