import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';

interface FilterButtonsProps {
  onReset: () => void;
  onApply: () => void;
}

export function FilterButtons({
  onReset,
  onApply,
}: FilterButtonsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-3">
      <Button
        variant="subtle"
        label={t('common.reset')}
        className="flex-1"
        onPress={onReset}
      />
      <Button label={t('common.apply')} className="flex-1" onPress={onApply} />
    </View>
  );
}
