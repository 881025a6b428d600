import type {ReportCase} from '@finalka/domain/moderation/schemas';
import {useNavigation} from '@react-navigation/native';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {PersonAvatar} from '../../../components/shared/PersonAvatar';
import {Tag} from '../../../components/Tag';
import {formatDeviceTime} from '../formatDeviceTime';
import {ReportedContent} from './ReportedContent';

interface ReportCardProps {
  reportCase: ReportCase;
  isTogglingHidden: boolean;
  isDismissing: boolean;
  onToggleHidden: () => void;
  onDismiss: () => void;
  onBan: () => void;
}

export function ReportCard({
  reportCase,
  isTogglingHidden,
  isDismissing,
  onToggleHidden,
  onDismiss,
  onBan,
}: ReportCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {author, hidden, status} = reportCase;
  return (
    <Card className="gap-3 pt-2">
      <ListRow
        className="-mb-2"
        title={author.displayName}
        subtitle={formatDeviceTime(reportCase.statusChangedAt)}
        leading={<PersonAvatar person={author} size={40} />}
        onPress={() =>
          navigation.navigate('PlayerCard', {userId: author.userId})
        }
      />
      <View className="flex-row flex-wrap gap-1.5">
        <Tag
          icon={Flag}
          tone="warning"
          label={t('moderation.reports.count', {count: reportCase.reportCount})}
        />
        {reportCase.reasons.map(reason => (
          <Tag key={reason} label={t(`moderation.reasons.${reason}`)} />
        ))}
        {hidden && (
          <Tag
            icon={EyeSlash}
            tone="violet"
            label={t(`moderation.actions.hide_${reportCase.kind}`)}
          />
        )}
        {author.isBanned && (
          <Tag icon={Slash} tone="error" label={t('moderation.users.banned')} />
        )}
      </View>
      <ReportedContent reportCase={reportCase} />
      <View className="flex-row gap-2">
        {status === 'open' && (
          <Button
            variant="outline"
            size="medium"
            label={t('moderation.dismiss.label')}
            className="flex-1"
            isLoading={isDismissing}
            onPress={onDismiss}
          />
        )}
        <Button
          variant={status === 'open' ? 'inverse' : 'outline'}
          size="medium"
          label={t(hidden ? 'moderation.restore' : 'moderation.hide')}
          className="flex-1"
          isLoading={isTogglingHidden}
          onPress={onToggleHidden}
        />
      </View>
      {!author.isBanned && (
        <Button
          variant="plain"
          size="small"
          icon={Slash}
          label={t('moderation.ban.label')}
          className="-my-2"
          onPress={onBan}
        />
      )}
    </Card>
  );
}
