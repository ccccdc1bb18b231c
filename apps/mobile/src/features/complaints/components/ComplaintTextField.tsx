import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { ScrollView, View } from 'react-native';
import { TextField } from '../../../components/ui/TextField';
import { useIsKeyboardOpen } from '../hooks/use-is-keyboard-open';
import { useComplaintText } from '../messages';
import { COMPLAINT_LIMITS, findLengthError, type ComplaintField } from '../model/complaint-rules';

interface ComplaintTextFieldProps {
  field: ComplaintField;
  value: string;
  showsErrors: boolean;
  /** The scroll view of which this field is a direct child. */
  scrollRef: RefObject<ScrollView | null>;
  onChange: (value: string) => void;
}

export function ComplaintTextField({
  field,
  value,
  showsErrors,
  scrollRef,
  onChange,
}: ComplaintTextFieldProps): ReactElement {
  const t = useComplaintText();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [isFocused, setIsFocused] = useState(false);
  const offsetRef = useRef(0);
  const lengthError = findLengthError(field, value);
  const isErrorShown = lengthError && (showsErrors || lengthError.key === 'tooLong');

  // iOS does not scroll a multiline field clear of the keyboard by itself.
  useEffect(() => {
    if (isFocused && isKeyboardOpen) scrollRef.current?.scrollTo({ y: offsetRef.current });
  }, [isFocused, isKeyboardOpen, scrollRef]);

  return (
    <View onLayout={({ nativeEvent }) => (offsetRef.current = nativeEvent.layout.y)}>
      <TextField
        label={t(field)}
        value={value}
        multiline={field === 'text'}
        placeholder={field === 'text' ? t('textPlaceholder') : undefined}
        maxCharacterCount={COMPLAINT_LIMITS[field].max}
        error={isErrorShown ? t(lengthError.key, { count: lengthError.limit }) : undefined}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChangeText={onChange}
      />
    </View>
  );
}
