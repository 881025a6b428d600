import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {CrashScreen} from '../screens/crash/CrashScreen';

/** A navigator's `screenLayout`: confines a screen's crash. */
export function ScreenBoundary({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
  );
}
