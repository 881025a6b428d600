import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import RowVertical from 'iconsax-react-nativejs/dist/esm/RowVertical';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';

const VIEWS = [
  {view: 'list', icon: RowVertical},
  {view: 'map', icon: Map1},
] as const;

export type CatalogueView = (typeof VIEWS)[number]['view'];

interface ViewToggleProps {
  value: CatalogueView;
  onChange: (view: CatalogueView) => void;
}

export function ViewToggle({value, onChange}: ViewToggleProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row rounded-full border border-line bg-surface p-px">
      {VIEWS.map(({view, icon}) => (
        <IconButton
          key={view}
          role="tab"
          aria-selected={view === value}
          icon={icon}
          label={t(`clubs.catalogue.${view}`)}
          variant={view === value ? 'inverse' : 'plain'}
          onPress={() => onChange(view)}
        />
      ))}
    </View>
  );
}
