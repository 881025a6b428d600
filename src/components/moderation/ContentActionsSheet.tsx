import {REPORT_REASONS} from '@finalka/domain/moderation/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBlockUser, useReportContent} from '../../hooks/useModeration';
import {ConfirmSheet} from '../ConfirmSheet';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {BanUserSheet} from './BanUserSheet';
import {
  ContentActionList,
  type ContentPrompt,
  type UserContent,
} from './ContentActionList';

interface ContentActionsSheetProps {
  content: UserContent | null;
  onClose: () => void;
}

export function ContentActionsSheet({
  content,
  onClose,
}: ContentActionsSheetProps): ReactElement {
  const {t} = useTranslation();
  const [prompt, setPrompt] = useState<
    ({type: ContentPrompt} & UserContent) | null
  >(null);
  const reportContent = useReportContent();
  const blockUser = useBlockUser();
  const closePrompt = (): void => setPrompt(null);

  return (
    <>
      <Sheet
        isOpen={content !== null}
        title={content?.authorName ?? ''}
        onClose={onClose}>
        {content && (
          <ContentActionList
            content={content}
            onDone={onClose}
            onPrompt={type => {
              onClose();
              setPrompt({type, ...content});
            }}
          />
        )}
      </Sheet>
      <Sheet
        isOpen={prompt?.type === 'report'}
        title={t('moderation.report.title')}
        onClose={closePrompt}>
        <Text variant="small" tone="secondary">
          {t('moderation.report.hint')}
        </Text>
        <ListGroup>
          {REPORT_REASONS.map(reason => (
            <ListRow
              key={reason}
              title={t(`moderation.reasons.${reason}`)}
              disabled={reportContent.isPending}
              onPress={() =>
                prompt &&
                reportContent.mutate(
                  {body: {kind: prompt.kind, contentId: prompt.id, reason}},
                  {onSuccess: closePrompt},
                )
              }
            />
          ))}
        </ListGroup>
      </Sheet>
      <ConfirmSheet
        isOpen={prompt?.type === 'block'}
        title={t('moderation.block.title')}
        message={t('moderation.block.message', {name: prompt?.authorName})}
        confirmLabel={t('moderation.block.label')}
        isDestructive
        isLoading={blockUser.isPending}
        onConfirm={() =>
          prompt &&
          blockUser.mutate(
            {params: {id: prompt.authorId}},
            {onSuccess: closePrompt},
          )
        }
        onClose={closePrompt}
      />
      <BanUserSheet
        user={
          prompt?.type === 'ban'
            ? {userId: prompt.authorId, displayName: prompt.authorName}
            : null
        }
        onClose={closePrompt}
      />
    </>
  );
}
