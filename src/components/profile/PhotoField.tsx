import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {showToast} from '../../services/toasts';
import {Avatar} from '../Avatar';
import {Button} from '../Button';
import {Notice} from '../Notice';
import {PersonAvatar} from '../shared/PersonAvatar';

interface PhotoFieldProps {
  displayName: string;
  savedPhotoUrl: string | null;
  /** A new photo in Base64, null to remove the saved one, or undefined to keep it. */
  value: string | null | undefined;
  error: string | undefined;
  onChange: (value: string | null) => void;
}

export function PhotoField({
  displayName,
  savedPhotoUrl,
  value,
  error,
  onChange,
}: PhotoFieldProps): ReactElement {
  const {t} = useTranslation();
  const {pickPhoto} = useDevice();
  const [previewUri, setPreviewUri] = useState<string>();
  const photoUrl = value === null ? null : savedPhotoUrl;
  const hasPhoto = Boolean(value ?? photoUrl);

  async function choosePhoto(): Promise<void> {
    try {
      const photo = await pickPhoto();
      if (photo) {
        setPreviewUri(photo.uri);
        onChange(photo.base64);
      }
    } catch {
      showToast({tone: 'error', message: t('profile.photo.unreadable')});
    }
  }

  return (
    <View className="items-center gap-1">
      {value ? (
        <Avatar name={displayName} photoUrl={previewUri} size={96} hasRing />
      ) : (
        <PersonAvatar person={{displayName, photoUrl}} size={96} hasRing />
      )}
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <Button
          label={t(hasPhoto ? 'profile.photo.change' : 'profile.photo.add')}
          icon={Camera}
          variant="tonal"
          size="small"
          onPress={choosePhoto}
        />
        {hasPhoto && (
          <Button
            label={t('profile.photo.remove')}
            variant="subtle"
            size="small"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {error ? (
        <Notice tone="error" message={error} className="self-stretch" />
      ) : null}
    </View>
  );
}
