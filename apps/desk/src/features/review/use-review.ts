import { useDisclosure } from '@mantine/hooks';
import type { ContentChange, ReviewedChange } from '@raseef/shared/publishing';
import { useMutation } from '@tanstack/react-query';
import { useNavigate } from 'react-router';
import { publishChange, reviewChange } from '../../api/client';
import { queryClient } from '../../api/queries';
import { PUBLISHED_STATE } from '../../components/Page';

type LoadReview = () => Promise<ReviewedChange>;

export interface Review {
  isOpen: boolean;
  isChecking: boolean;
  isPublishing: boolean;
  reviewed: ReviewedChange | undefined;
  error: Error | null;
  openChange(change: ContentChange): void;
  openLoader(load: LoadReview): void;
  publishChange(): void;
  retryCheck(): void;
  closeDialog(): void;
}

/** Check, preview and publish: the state of the dialog that every change passes through. */
export function useReview(pathAfterPublishing: string): Review {
  const navigate = useNavigate();
  const [isOpen, dialog] = useDisclosure();
  const check = useMutation({ mutationFn: (load: LoadReview) => load() });
  const publishing = useMutation({
    mutationFn: publishChange,
    async onSuccess() {
      await queryClient.invalidateQueries({ refetchType: 'all' });
      dialog.close();
      await navigate(pathAfterPublishing, { state: PUBLISHED_STATE, replace: true });
    },
  });
  const error = publishing.error ?? check.error;

  function openLoader(load: LoadReview): void {
    publishing.reset();
    check.mutate(load);
    dialog.open();
  }

  return {
    isOpen,
    isChecking: check.isPending,
    isPublishing: publishing.isPending,
    reviewed: check.data,
    error,
    openLoader,
    openChange: (change) => openLoader(() => reviewChange(change)),
    publishChange: () => check.data && publishing.mutate(check.data.change),
    retryCheck: () => check.variables && openLoader(check.variables),
    closeDialog() {
      if (publishing.isPending) return;
      dialog.close();
      // After a conflict, the list behind the dialog must show the colleague's change.
      if (error) void queryClient.invalidateQueries();
    },
  };
}
