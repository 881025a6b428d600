import type {Page} from '@finalka/domain/common/schemas';
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import UserSearch from 'iconsax-react-nativejs/dist/esm/UserSearch';
import Verify from 'iconsax-react-nativejs/dist/esm/Verify';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChevronRight} from '../../../components/glyphs';
import {Icon} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {Tag} from '../../../components/Tag';
import {invalidateRoutes} from '../../../hooks/useApi';
import {useModeratedClubs} from '../../../hooks/useClubModeration';
import {useReportCases} from '../../../hooks/useModeration';

const LINKS = [
  {screen: 'ClubsQueue', icon: Verify},
  {screen: 'Reports', icon: Flag},
  {screen: 'Seasons', icon: CalendarTick},
  {screen: 'UserSearch', icon: UserSearch},
  {screen: 'ModerationLog', icon: ClipboardText},
] as const;

function QueueSizeTag({
  firstPage,
}: {
  firstPage: Page<unknown> | undefined;
}): ReactElement | null {
  if (!firstPage?.items.length) {
    return null;
  }
  const {items, nextCursor} = firstPage;
  return (
    <Tag tone="warning" label={`${items.length}${nextCursor ? '+' : ''}`} />
  );
}

export function ModeratorLinks(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const firstPageByScreen: Record<string, Page<unknown> | undefined> = {
    ClubsQueue: useModeratedClubs('pending').data?.pages[0],
    Reports: useReportCases('open').data?.pages[0],
  };
  useFocusEffect(
    useCallback(() => {
      invalidateRoutes(queryClient, ['listModeratedClubs', 'listReportCases']);
    }, [queryClient]),
  );

  return (
    <>
      <SectionHeader title={t('profile.moderation')} />
      <ListGroup>
        {LINKS.map(({screen, icon}) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(`profile.links.${screen}`)}
            trailing={
              <>
                <QueueSizeTag firstPage={firstPageByScreen[screen]} />
                <Icon icon={ChevronRight} size={18} />
              </>
            }
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </ListGroup>
    </>
  );
}
