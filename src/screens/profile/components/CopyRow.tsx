import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, type Glyph} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {useCopyText} from '../../../hooks/useCopyText';

interface CopyRowProps {
  icon: Glyph;
  title: string;
  value: string;
}

export function CopyRow({icon, title, value}: CopyRowProps): ReactElement {
  const {t} = useTranslation();
  const copyText = useCopyText();

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={value}
      accessibilityHint={t('profile.copyHint')}
      trailing={<Icon icon={Copy} size={18} tone="secondary" />}
      onPress={() => copyText(value)}
    />
  );
}
