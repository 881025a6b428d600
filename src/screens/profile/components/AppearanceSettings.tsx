import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {OptionSheet} from '../../../components/OptionSheet';
import {SectionHeader} from '../../../components/SectionHeader';
import {
  usePreferenceStore,
  type Preferences,
} from '../../../store/preferenceStore';

const LANGUAGE_CHOICES = ['system', 'ru', 'en'] as const;
const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export function AppearanceSettings(): ReactElement {
  const {t} = useTranslation();
  const {language, theme} = usePreferenceStore();
  const [openSheet, setOpenSheet] = useState<keyof Preferences | null>(null);

  return (
    <>
      <SectionHeader title={t('profile.appearance')} />
      <ListGroup>
        <ListRow
          icon={Global}
          title={t('profile.language.title')}
          subtitle={t(`profile.language.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={Moon}
          title={t('profile.theme.title')}
          subtitle={t(`profile.theme.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
      </ListGroup>
      <OptionSheet
        isOpen={openSheet === 'language'}
        title={t('profile.language.title')}
        options={LANGUAGE_CHOICES.map(value => ({
          value,
          label: t(`profile.language.${value}`),
        }))}
        value={language}
        onChange={value => usePreferenceStore.setState({language: value})}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isOpen={openSheet === 'theme'}
        title={t('profile.theme.title')}
        options={THEME_CHOICES.map(value => ({
          value,
          label: t(`profile.theme.${value}`),
        }))}
        value={theme}
        onChange={value => usePreferenceStore.setState({theme: value})}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
