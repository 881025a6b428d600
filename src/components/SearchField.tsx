import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Cross} from './glyphs';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Input, type InputProps} from './Input';

export interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Input
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <Icon
          icon={SearchNormal1}
          variant="Linear"
          size={18}
          tone="secondary"
        />
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon={Cross}
            variant="plain"
            label={t('kit.clearSearch')}
            className="-mr-3.5"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
