import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ContactProofFlow} from '../../components/auth/ContactProofFlow';
import {LegalLink} from '../../components/auth/LegalLink';
import type {StepFrameProps} from '../../components/auth/types';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useSignIn} from '../../hooks/useAuth';

/** The spacers collapse when the keyboard opens, which keeps the field in view on a small phone. */
function SignInFrame({step, footer, children}: StepFrameProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen hasGlow hasBackButton={false} footer={footer}>
      <View className="max-h-32 grow" />
      <View className="flex-row items-center gap-3">
        <Logo size={52} />
        <Text role="heading" variant="headline" className="flex-1">
          {t('common.appName')}
        </Text>
      </View>
      <Text tone="secondary">{t('auth.tagline')}</Text>
      <View className="max-h-12 grow" />
      <Text role="heading" aria-level={2} variant="title2">
        {t(step === 'contact' ? 'auth.title' : 'auth.code.title')}
      </Text>
      {children}
      <View className="grow justify-end">
        {step === 'contact' && (
          <View className="-mb-4 flex-row flex-wrap justify-center">
            <LegalLink page="rules" variant="plain" />
            <LegalLink page="privacy" variant="plain" />
          </View>
        )}
      </View>
    </Screen>
  );
}

export function SignInScreen(): ReactElement {
  const {t} = useTranslation();
  const signIn = useSignIn();
  return (
    <ContactProofFlow
      Frame={SignInFrame}
      submission={{
        buttonLabel: t('auth.signIn'),
        submitProof: body => signIn.mutateAsync({body}),
      }}
    />
  );
}
