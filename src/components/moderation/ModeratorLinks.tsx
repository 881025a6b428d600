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
import {ChevronRight} from '../glyphs';
import {Icon} from '../Icon';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {SectionHeader} from '../SectionHeader';
import {Tag} from '../Tag';
import {invalidateRoutes} from '../../hooks/useApi';
import {useModeratedClubs} from '../../hooks/useClubModeration';
import {useReportCases} from '../../hooks/useModeration';
import {useSeasons} from '../../hooks/useRating';

const LINKS = [
  {screen: 'ClubsQueue', icon: Verify},
  {screen: 'Reports', icon: Flag},
  {screen: 'Seasons', icon: CalendarTick},
  {screen: 'UserSearch', icon: UserSearch},
  {screen: 'ModerationLog', icon: ClipboardText},
] as const;

function formatQueueSize(
  firstPage: Page<unknown> | undefined,
): string | undefined {
  return firstPage?.items.length
    ? `${firstPage.items.length}${firstPage.nextCursor ? '+' : ''}`
    : undefined;
}

interface ModeratorLinksProps {
  /** Omits the sections where nothing waits for the moderator. */
  showsOnlyPending?: boolean;
}

export function ModeratorLinks({
  showsOnlyPending = false,
}: ModeratorLinksProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const seasons = useSeasons().data?.items;
  const pendingLabels: Record<string, string | undefined> = {
    ClubsQueue: formatQueueSize(useModeratedClubs('pending').data?.pages[0]),
    Reports: formatQueueSize(useReportCases('open').data?.pages[0]),
    Seasons: seasons?.every(season => !season.active)
      ? t('rating.seasons.noneActive')
      : undefined,
  };
  useFocusEffect(
    useCallback(() => {
      invalidateRoutes(queryClient, ['listModeratedClubs', 'listReportCases']);
    }, [queryClient]),
  );

  const links = LINKS.filter(
    ({screen}) => !showsOnlyPending || pendingLabels[screen],
  );
  if (links.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('profile.moderation')} />
      <ListGroup>
        {links.map(({screen, icon}) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(`profile.links.${screen}`)}
            trailing={
              <>
                {pendingLabels[screen] && (
                  <Tag tone="warning" label={pendingLabels[screen]} />
                )}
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
