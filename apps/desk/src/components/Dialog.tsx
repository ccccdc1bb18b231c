import { Group, Modal, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

interface DialogProps {
  isOpen: boolean;
  title: string;
  width: string;
  actions: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

export function Dialog(props: DialogProps): ReactElement {
  const { isOpen, title, width, actions, children, onClose } = props;
  return (
    <Modal.Root opened={isOpen} onClose={onClose} size={width} padding="lg" centered>
      <Modal.Overlay blur={2} />
      <Modal.Content>
        <Modal.Body pb={0}>
          <Modal.Title tabIndex={-1} data-autofocus>
            {title}
          </Modal.Title>
          <Stack mt="lg" mb={4} aria-live="polite">
            {children}
          </Stack>
          <Group className="dialog-actions" justify="flex-end" gap="sm">
            {actions}
          </Group>
        </Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}
