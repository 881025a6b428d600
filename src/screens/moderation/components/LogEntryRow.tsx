import type {
  ContentReference,
  ModerationLogEntry,
  ModeratorAction,
} from '@finalka/domain/moderation/schemas';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import UserTick from 'iconsax-react-nativejs/dist/esm/UserTick';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import type {Glyph} from '../../../components/Icon';
import {IconWell} from '../../../components/IconWell';
import {Text} from '../../../components/Text';
import type {Tint} from '../../../constants/themeTones';
import {formatDeviceTime} from '../formatDeviceTime';

interface ActionStyle {
  icon: Glyph;
  tone: Tint;
  /** What the action hid, if it can be restored from the log. */
  hiddenKind?: ContentReference['kind'];
}

const ACTION_STYLES: Record<ModeratorAction, ActionStyle> = {
  approve_club: {icon: Buildings, tone: 'lime'},
  reject_club: {icon: Buildings, tone: 'warning'},
  suspend_club: {icon: Buildings, tone: 'error'},
  restore_club: {icon: Buildings, tone: 'lime'},
  assign_admin: {icon: UserTick, tone: 'violet'},
  remove_admin: {icon: UserRemove, tone: 'warning'},
  create_season: {icon: Calendar, tone: 'violet'},
  update_season: {icon: Calendar, tone: 'violet'},
  correct_results: {icon: Cup, tone: 'warning'},
  void_tournament: {icon: Cup, tone: 'error'},
  hide_message: {icon: EyeSlash, tone: 'warning', hiddenKind: 'message'},
  restore_message: {icon: Eye, tone: 'lime'},
  hide_review: {icon: EyeSlash, tone: 'warning', hiddenKind: 'review'},
  restore_review: {icon: Eye, tone: 'lime'},
  dismiss_reports: {icon: Flag, tone: 'neutral'},
  ban_user: {icon: Slash, tone: 'error'},
  unban_user: {icon: UserTick, tone: 'lime'},
};

interface LogEntryRowProps {
  entry: ModerationLogEntry;
  isRestoring: boolean;
  onRestore: (content: ContentReference) => void;
}

export function LogEntryRow({
  entry,
  isRestoring,
  onRestore,
}: LogEntryRowProps): ReactElement {
  const {t} = useTranslation();
  const {icon, tone, hiddenKind} = ACTION_STYLES[entry.action];
  const detail = entry.note ?? entry.targetText;
  return (
    <View className="flex-row gap-3 py-3">
      <IconWell icon={icon} tone={tone} size={40} />
      <View className="flex-1 gap-0.5">
        <Text variant="smallStrong">
          {t(`moderation.actions.${entry.action}`)}
        </Text>
        <Text variant="small">
          {entry.targetName ?? t('moderation.log.deletedTarget')}
        </Text>
        {detail && detail !== entry.targetName ? (
          <View className="my-1 border-l-2 border-field-line pl-2">
            <Text
              variant="small"
              tone="secondary"
              numberOfLines={entry.note ? undefined : 4}>
              {detail}
            </Text>
          </View>
        ) : null}
        <Text
          variant="caption"
          tone="secondary">{`${entry.moderatorName} · ${formatDeviceTime(entry.createdAt)}`}</Text>
        {hiddenKind && entry.isTargetHidden && (
          <Button
            variant="subtle"
            size="small"
            label={t('moderation.restore')}
            className="self-start"
            isLoading={isRestoring}
            onPress={() =>
              onRestore({kind: hiddenKind, contentId: entry.targetId})
            }
          />
        )}
      </View>
    </View>
  );
}
