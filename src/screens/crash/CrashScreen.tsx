import {useNavigation} from '@react-navigation/native';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';

function CrashMessage({onRecover}: {onRecover: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <View role="main" className="flex-1 justify-center bg-page px-5">
      <EmptyState
        icon={Danger}
        tone="error"
        title={t('common.crash.title')}
        hint={t('common.crash.hint')}
        action={{label: t('common.crash.action'), onPress: onRecover}}
      />
    </View>
  );
}

/** Replaces the whole app. Recovering mounts the navigator again. */
export function AppCrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return <CrashMessage onRecover={resetErrorBoundary} />;
}

/** Replaces one screen. Recovering returns to the screen under it. */
export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return (
    <CrashMessage
      onRecover={
        navigation.canGoBack() ? navigation.goBack : resetErrorBoundary
      }
    />
  );
}
