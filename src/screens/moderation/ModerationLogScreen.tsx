import Judge from 'iconsax-react-nativejs/dist/esm/Judge';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {useModerationLog, useSetContentHidden} from '../../hooks/useModeration';
import {LogEntryRow} from './components/LogEntryRow';

export function ModerationLogScreen(): ReactElement {
  const {t} = useTranslation();
  const logQuery = useModerationLog();
  const setContentHidden = useSetContentHidden();
  return (
    <Screen title={t('moderation.log.title')} body="fixed">
      <PagedList
        query={logQuery}
        isGrouped
        getKey={entry => String(entry.id)}
        renderItem={entry => (
          <LogEntryRow
            entry={entry}
            isRestoring={
              setContentHidden.isPending &&
              setContentHidden.variables.body.contentId === entry.targetId
            }
            onRestore={content =>
              setContentHidden.mutate({body: {...content, hidden: false}})
            }
          />
        )}
        empty={
          <EmptyState
            icon={Judge}
            title={t('moderation.log.empty')}
            hint={t('moderation.log.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
