import type {Alert, AlertKind} from '@finalka/domain/alerts/schemas';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import CalendarEdit from 'iconsax-react-nativejs/dist/esm/CalendarEdit';
import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import PauseCircle from 'iconsax-react-nativejs/dist/esm/PauseCircle';
import Ranking from 'iconsax-react-nativejs/dist/esm/Ranking';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import TicketExpired from 'iconsax-react-nativejs/dist/esm/TicketExpired';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import UserTick from 'iconsax-react-nativejs/dist/esm/UserTick';
import Verify from 'iconsax-react-nativejs/dist/esm/Verify';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import type {Glyph} from '../../../components/Icon';
import {IconWell} from '../../../components/IconWell';
import {Text} from '../../../components/Text';
import type {Tint} from '../../../constants/themeTones';
import {toDeviceTime} from '../../../utils/toDeviceTime';

const ICON_BY_KIND: Record<AlertKind, {icon: Glyph; tone: Tint}> = {
  start: {icon: Timer1, tone: 'violet'},
  time_change: {icon: CalendarEdit, tone: 'warning'},
  cancelled: {icon: CalendarRemove, tone: 'error'},
  final_table: {icon: Cup, tone: 'lime'},
  promoted: {icon: Ticket, tone: 'success'},
  waitlisted: {icon: TicketExpired, tone: 'warning'},
  walk_in: {icon: TickCircle, tone: 'success'},
  released: {icon: TicketExpired, tone: 'error'},
  seat_change: {icon: ArrowSwapHorizontal, tone: 'violet'},
  result_corrected: {icon: Ranking, tone: 'neutral'},
  club_approved: {icon: Verify, tone: 'success'},
  club_rejected: {icon: CloseCircle, tone: 'error'},
  club_suspended: {icon: PauseCircle, tone: 'warning'},
  club_restored: {icon: Verify, tone: 'success'},
  admin_assigned: {icon: UserTick, tone: 'violet'},
};

interface AlertCardProps {
  alert: Alert;
  isNew: boolean;
  onPress: () => void;
}

export function AlertCard({
  alert,
  isNew,
  onPress,
}: AlertCardProps): ReactElement {
  const {t} = useTranslation();
  // A newer server can send a kind that this build does not know.
  const icon = ICON_BY_KIND[alert.kind] ?? ICON_BY_KIND.start;
  return (
    <Card onPress={onPress} className="flex-row gap-3">
      <View>
        <IconWell {...icon} />
        {isNew && (
          <View
            role="img"
            aria-label={t('alerts.new')}
            className="absolute -right-0.5 -top-0.5 h-4 w-4 rounded-full border-2 border-surface bg-violet"
          />
        )}
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant="bodyStrong" className="flex-1">
            {alert.title}
          </Text>
          <Text variant="caption" tone="secondary" isTabular>
            {toDeviceTime(alert.createdAt).time}
          </Text>
        </View>
        <Text variant="small" tone={isNew ? 'primary' : 'secondary'}>
          {alert.body}
        </Text>
      </View>
    </Card>
  );
}
