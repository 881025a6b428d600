import type {
  ContextMessage,
  ReportCase,
} from '@finalka/domain/moderation/schemas';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {ChevronRight} from '../../../components/glyphs';
import {Icon} from '../../../components/Icon';
import {Stars} from '../../../components/Stars';
import {Text} from '../../../components/Text';

function renderContextMessage({
  id,
  senderName,
  text,
}: ContextMessage): ReactElement {
  return (
    <Text
      key={id}
      variant="caption"
      tone="secondary"
      numberOfLines={2}
      className="px-3">
      <Text variant="captionStrong" tone="secondary">{`${senderName}: `}</Text>
      {text}
    </Text>
  );
}

/** The reported text between its neighbours, with a link to where it was posted. */
export function ReportedContent({
  reportCase,
}: {
  reportCase: ReportCase;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {kind, clubId, clubName, stars} = reportCase;
  return (
    <View className="gap-1.5 rounded-2xl bg-page px-1.5 pb-2">
      <Pressable
        role="button"
        className="-mb-1.5 min-h-11 flex-row items-center gap-2 px-3 active:opacity-70"
        onPress={() =>
          kind === 'message'
            ? navigation.navigate('ClubChat', {clubId})
            : navigation.navigate('ClubDetail', {clubId, tab: 'reviews'})
        }>
        <Text
          variant="captionStrong"
          tone="violet"
          numberOfLines={1}
          className="flex-1">
          {t(`moderation.reports.source.${kind}`, {clubName})}
        </Text>
        <Icon icon={ChevronRight} size={16} tone="violet" />
      </Pressable>
      {reportCase.messagesBefore.map(renderContextMessage)}
      <View className="gap-1 rounded-xl bg-warning-soft px-3 py-2">
        {stars !== null && <Stars value={stars} />}
        <Text variant="small">{reportCase.text}</Text>
      </View>
      {reportCase.messagesAfter.map(renderContextMessage)}
    </View>
  );
}
