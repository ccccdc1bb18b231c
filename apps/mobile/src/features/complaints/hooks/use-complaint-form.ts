import { router } from 'expo-router';
import { useState } from 'react';
import { useServices } from '../../../services/services';
import { useBundle, useRecords } from '../../../stores/hooks';
import type { ComplaintDraft } from '../../../stores/records';
import { findLengthError, findPortal } from '../model/complaint-rules';

type HandoffFailure = 'offline' | 'copyFailed' | 'noPortal';

interface FormState {
  draft: ComplaintDraft;
  /** Set by the first attempt to continue, so that no error shows while the rider is still typing. */
  showsErrors?: boolean;
  failure?: HandoffFailure;
}

interface ComplaintForm extends FormState {
  isSaved: boolean;
  editDraft(changes: Partial<Pick<ComplaintDraft, 'type' | 'subject' | 'text'>>): void;
  /** Without `draft`, starts an empty one. */
  openDraft(draft?: ComplaintDraft): void;
  continueToPortal(): Promise<void>;
}

export function useComplaintForm(): ComplaintForm {
  const { handoff, system } = useServices();
  const { items: drafts, save, remove } = useRecords('complaintDrafts');
  const portal = findPortal(useBundle());

  function createDraft(): ComplaintDraft {
    return {
      id: system.createUuid(),
      type: 'complaint',
      subject: '',
      text: '',
      status: 'draft',
      updatedAt: new Date().toISOString(),
    };
  }

  const [state, setState] = useState<FormState>(() => ({
    draft: drafts[0]?.status === 'draft' ? drafts[0] : createDraft(),
  }));
  const [isSaved, setIsSaved] = useState(true);
  const { draft } = state;

  async function updateDraft(changes: Partial<ComplaintDraft>): Promise<void> {
    const nextDraft = { ...draft, ...changes, updatedAt: new Date().toISOString() };
    setState({ draft: nextDraft, showsErrors: state.showsErrors });
    const isBlank = `${nextDraft.subject}${nextDraft.text}`.trim() === '';
    setIsSaved(await (isBlank ? remove(nextDraft) : save(nextDraft)));
  }

  async function copyForPortal(): Promise<HandoffFailure | undefined> {
    if (!portal) return 'noPortal';
    // The device's state, not our server's: the portal can be up while our server is down.
    if (!(await system.isConnected())) return 'offline';
    return (await handoff.copyText(draft.text.trim())) ? undefined : 'copyFailed';
  }

  return {
    ...state,
    isSaved,
    editDraft: (changes) => void updateDraft({ ...changes, status: 'draft' }),
    openDraft: (nextDraft = createDraft()) => setState({ draft: nextDraft }),
    async continueToPortal() {
      if (findLengthError('subject', draft.subject) ?? findLengthError('text', draft.text)) {
        return setState({ draft, showsErrors: true });
      }
      const failure = await copyForPortal();
      if (failure) return setState((current) => ({ ...current, failure }));
      await updateDraft({ status: 'handedOff' });
      router.push({ pathname: '/complaints/portal', params: { draft: draft.id } });
    },
  };
}
