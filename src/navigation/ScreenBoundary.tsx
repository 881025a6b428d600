import {Suspense, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';
import {Spinner} from '../components/Spinner';
import {CrashScreen} from '../screens/crash/CrashScreen';

/** A navigator's `screenLayout`: covers a screen while its code loads, and confines its crash. */
export function ScreenBoundary({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <Suspense
        fallback={
          <View className="flex-1 items-center justify-center bg-page">
            <Spinner />
          </View>
        }>
        {children}
      </Suspense>
    </ErrorBoundary>
  );
}
