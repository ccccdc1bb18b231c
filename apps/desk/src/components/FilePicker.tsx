import { Button, FileButton, type ButtonProps } from '@mantine/core';
import { Upload } from 'lucide-react';
import { useRef, type ReactElement } from 'react';

interface FilePickerProps extends ButtonProps {
  accept: string;
  isMultiple?: boolean;
  onPick: (file: File) => void;
}

export function FilePicker({
  accept,
  isMultiple = false,
  onPick,
  ...buttonProps
}: FilePickerProps): ReactElement {
  const resetRef = useRef<() => void>(null);

  function handleChange(selection: File[] | File | null): void {
    for (const file of [selection ?? []].flat()) onPick(file);
    // Lets the editor pick the same file again after correcting it.
    resetRef.current?.();
  }

  return (
    <FileButton resetRef={resetRef} accept={accept} multiple={isMultiple} onChange={handleChange}>
      {(props) => <Button leftSection={<Upload />} {...buttonProps} {...props} />}
    </FileButton>
  );
}
