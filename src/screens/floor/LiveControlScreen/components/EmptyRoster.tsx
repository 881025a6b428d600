import People from 'iconsax-react-nativejs/dist/esm/People';
import UserSearch from 'iconsax-react-nativejs/dist/esm/UserSearch';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../../components/EmptyState';
import {useFloorContext} from '../../FloorContext';
import {
  listGroupPlayers,
  ROSTER_GROUPS,
  type RosterGroup,
} from '../../rosterGroups';
import type {RosterFilter} from '../../hooks/useStableRows';

interface EmptyRosterProps {
  filter: RosterFilter;
  onSelectGroup: (group: RosterGroup) => void;
}

export function EmptyRoster({
  filter,
  onSelectGroup,
}: EmptyRosterProps): ReactElement {
  const {t} = useTranslation();
  const {floor} = useFloorContext();
  if (filter.searchText === '') {
    return (
      <EmptyState
        icon={People}
        title={t(`floor.empty.${filter.group}`)}
        hint={t(`floor.empty.${filter.group}Hint`)}
      />
    );
  }
  const matchingGroup = ROSTER_GROUPS.find(
    group => listGroupPlayers(floor, group, filter.searchText).length > 0,
  );
  return (
    <EmptyState
      icon={UserSearch}
      title={t('floor.nobodyFound')}
      hint={t(
        matchingGroup ? 'floor.empty.foundElsewhere' : 'floor.empty.searchHint',
      )}
      action={
        matchingGroup && {
          label: t('floor.empty.showGroup', {
            group: t(`floor.groups.${matchingGroup}`),
          }),
          onPress: () => onSelectGroup(matchingGroup),
        }
      }
    />
  );
}
