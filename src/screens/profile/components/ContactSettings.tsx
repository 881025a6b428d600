import {MAX_CONTACT_COUNT} from '@finalka/domain/account/schemas';
import {formatContact, isEmailAddress} from '@finalka/domain/auth/contact';
import {useNavigation} from '@react-navigation/native';
import AddCircle from 'iconsax-react-nativejs/dist/esm/AddCircle';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {IconButton} from '../../../components/IconButton';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {useRemoveContact} from '../../../hooks/useAccount';

export function ContactSettings({
  contacts,
}: {
  contacts: string[];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const removeContact = useRemoveContact();
  const [contactToRemove, setContactToRemove] = useState('');

  function closeSheet(): void {
    setContactToRemove('');
    removeContact.reset();
  }

  return (
    <>
      <SectionHeader title={t('profile.contacts.title')} />
      <ListGroup>
        {contacts.map(contact => (
          <ListRow
            key={contact}
            icon={isEmailAddress(contact) ? Sms : Call}
            title={formatContact(contact)}
            subtitle={t('profile.contacts.visibility')}
            action={
              contacts.length > 1 && (
                <IconButton
                  icon={Trash}
                  label={t('profile.contacts.removeLabel', {
                    contact: formatContact(contact),
                  })}
                  onPress={() => setContactToRemove(contact)}
                />
              )
            }
          />
        ))}
        {contacts.length < MAX_CONTACT_COUNT && (
          <ListRow
            icon={AddCircle}
            title={t('profile.contacts.add')}
            subtitle={t('profile.contacts.addHint')}
            onPress={() => navigation.navigate('AddContact')}
          />
        )}
      </ListGroup>
      <ConfirmSheet
        isOpen={contactToRemove !== ''}
        title={t('profile.contacts.removeTitle')}
        message={t('profile.contacts.removeMessage', {
          contact: formatContact(contactToRemove),
        })}
        confirmLabel={t('profile.contacts.remove')}
        isDestructive
        isLoading={removeContact.isPending}
        error={removeContact.error?.message}
        onConfirm={() =>
          removeContact.mutate(
            {body: {contact: contactToRemove}},
            {onSuccess: closeSheet},
          )
        }
        onClose={closeSheet}
      />
    </>
  );
}
