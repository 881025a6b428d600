import type {ReactElement, ReactNode, Ref} from 'react';
import {ScrollView, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {useScreenScroll, type RefreshHandler} from './useScreenScroll';

export interface ScreenBodyProps {
  /** `scroll` adds gutters and a gap. `fixed` adds neither: use it for a list, map or camera. */
  body?: 'scroll' | 'fixed';
  isWide?: boolean;
  onRefresh?: RefreshHandler;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function getColumnClass(isWide = false): string {
  return isWide
    ? 'w-full max-w-wide self-center'
    : 'w-full max-w-column self-center';
}

export function ScreenBody({
  body = 'scroll',
  isWide,
  onRefresh,
  scrollRef,
  children,
}: ScreenBodyProps): ReactElement {
  const {contentContainerStyle, ...scrollProps} = useScreenScroll(onRefresh);
  if (body === 'fixed') {
    return (
      <View className={twMerge('flex-1', getColumnClass(isWide))}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      contentContainerClassName="grow"
      {...scrollProps}>
      <View
        className={twMerge('grow gap-3', getColumnClass(isWide))}
        style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
