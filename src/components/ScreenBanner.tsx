import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';

const ScreenBannerContext = createContext<ReactNode>(null);

/** Its `value` is rendered under the header of every screen. */
export const ScreenBannerProvider = ScreenBannerContext.Provider;

export function ScreenBanner(): ReactElement {
  return (
    <View className="w-full max-w-column self-center px-5">
      {useContext(ScreenBannerContext)}
    </View>
  );
}
