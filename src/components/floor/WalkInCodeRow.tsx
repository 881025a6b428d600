import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {Sheet} from '../Sheet';
import {WalkInCode} from './WalkInCode';

export function WalkInCodeRow(): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Ticket}
          title={t('floor.myCode.title')}
          subtitle={t('floor.myCode.subtitle')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('floor.myCode.title')}>
        <WalkInCode />
      </Sheet>
    </>
  );
}
