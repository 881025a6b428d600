import type {ContentReference} from '@finalka/domain/moderation/schemas';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCopyText} from '../../hooks/useCopyText';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useSetContentHidden} from '../../hooks/useModeration';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {Text} from '../Text';

export interface UserContent {
  kind: ContentReference['kind'];
  id: string;
  authorId: string;
  authorName: string;
  text?: string;
  isHidden?: boolean;
}

/** The actions that open a prompt first. */
export type ContentPrompt = 'report' | 'block' | 'ban';

interface ContentActionListProps {
  content: UserContent;
  onPrompt: (type: ContentPrompt) => void;
  onDone: () => void;
}

export function ContentActionList({
  content: {kind, id, authorId, text, isHidden = false},
  onPrompt,
  onDone,
}: ContentActionListProps): ReactElement {
  const {t} = useTranslation();
  const copyText = useCopyText();
  const user = useCurrentUser().data;
  const setContentHidden = useSetContentHidden();
  const isOwn = user?.id === authorId;
  const isModerator = user?.role === 'moderator';

  return (
    <>
      {text ? (
        <Text variant="small" tone="secondary" numberOfLines={3}>
          {text}
        </Text>
      ) : null}
      <ListGroup>
        {text ? (
          <ListRow
            icon={Copy}
            title={t('moderation.copy.label')}
            trailing={null}
            onPress={() => {
              copyText(text);
              onDone();
            }}
          />
        ) : null}
        {!isOwn && !isHidden && (
          <ListRow
            icon={Flag}
            title={t('moderation.report.label')}
            onPress={() => onPrompt('report')}
          />
        )}
        {!isOwn && (
          <ListRow
            icon={UserRemove}
            title={t('moderation.block.label')}
            onPress={() => onPrompt('block')}
          />
        )}
        {isModerator && (
          <ListRow
            icon={isHidden ? Eye : EyeSlash}
            title={t(isHidden ? 'moderation.restore' : 'moderation.hide')}
            trailing={null}
            disabled={setContentHidden.isPending}
            onPress={() =>
              setContentHidden.mutate(
                {body: {kind, contentId: id, hidden: !isHidden}},
                {onSuccess: onDone},
              )
            }
          />
        )}
        {isModerator && !isOwn && (
          <ListRow
            icon={Slash}
            title={t('moderation.ban.label')}
            isDestructive
            onPress={() => onPrompt('ban')}
          />
        )}
      </ListGroup>
    </>
  );
}
