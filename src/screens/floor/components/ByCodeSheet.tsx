import {WALK_IN_CODE_LENGTH} from '@finalka/domain/floor/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {CodeField} from '../../../components/CodeField';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import type {RequestError} from '../../../services/ApiClient';
import {useFloorContext} from '../FloorContext';
import {describeAdmissionError} from '../floorText';

function CodeForm(): ReactElement {
  const {t} = useTranslation();
  const {runCommand, pendingCommands, closeSheet} = useFloorContext();
  const [typedCode, setTypedCode] = useState('');
  const [error, setError] = useState<RequestError | null>(null);

  async function submitCode(code: string): Promise<void> {
    setError(null);
    if (await runCommand({name: 'admitWalkIn', code}, setError)) {
      closeSheet();
    }
  }

  return (
    <>
      <Text variant="small" tone="secondary">
        {t('floor.door.codeHint')}
      </Text>
      <CodeField
        label={t('floor.door.codeLabel')}
        value={typedCode}
        error={error ? describeAdmissionError(error) : undefined}
        autoFocus
        onChangeText={setTypedCode}
        onComplete={submitCode}
      />
      <Button
        label={t('floor.door.codeSubmit')}
        disabled={typedCode.length < WALK_IN_CODE_LENGTH}
        isLoading={pendingCommands.length > 0}
        onPress={() => submitCode(typedCode)}
      />
    </>
  );
}

export function ByCodeSheet(): ReactElement {
  const {t} = useTranslation();
  const {sheet, closeSheet} = useFloorContext();
  return (
    <Sheet
      isOpen={sheet?.name === 'byCode'}
      onClose={closeSheet}
      title={t('floor.door.codeTitle')}>
      <CodeForm />
    </Sheet>
  );
}
