import PencilIcon from 'lucide-react-native/icons/pencil';
import { useRef, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Sheet } from '../../../components/ui/Sheet';
import { TextField } from '../../../components/ui/TextField';
import { useCommonText } from '../../../i18n/common-messages';
import { useRecords } from '../../../stores/hooks';
import type { UserTrip } from '../../../stores/records';
import { useTripName } from '../hooks/use-trip-name';
import { useSavedTripText } from '../messages';
import { isValidTripName, MAX_TRIP_NAME_LENGTH } from '../model/saved-trips';

export function RenameButton({ trip }: { trip: UserTrip }): ReactElement {
  const t = useSavedTripText();
  const name = useTripName()(trip);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="plain"
        icon={PencilIcon}
        colour="textMuted"
        label={t('renameNamed', { name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RenameSheet trip={trip} initialName={name} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function RenameSheet({
  trip,
  initialName,
  onClose,
}: {
  trip: UserTrip;
  initialName: string;
  onClose: () => void;
}): ReactElement {
  const t = useSavedTripText();
  const tCommon = useCommonText();
  const { save } = useRecords('trips');
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();
  const inputRef = useRef<TextInput>(null);

  function changeName(nextName: string): void {
    setName(nextName);
    setError(undefined);
  }

  async function saveName(): Promise<void> {
    if (!isValidTripName(name)) setError(t('nameLength', { max: MAX_TRIP_NAME_LENGTH }));
    else if (
      await save({
        ...trip,
        name: name.trim(),
        hasDefaultName: trip.hasDefaultName && name === initialName,
      })
    )
      onClose();
    else setError(tCommon('saveFailed'));
  }

  return (
    <Sheet title={t('rename')} onClose={onClose} onShow={() => inputRef.current?.focus()}>
      <TextField
        ref={inputRef}
        label={t('name')}
        value={name}
        error={error}
        maxCharacterCount={MAX_TRIP_NAME_LENGTH}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={changeName}
        onSubmitEditing={saveName}
      />
      <Button label={tCommon('save')} onPress={saveName} />
    </Sheet>
  );
}
