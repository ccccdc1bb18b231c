import { findHotlines } from '@raseef/shared';
import SquarePenIcon from 'lucide-react-native/icons/square-pen';
import { useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { ChannelList } from '../../../components/content/ChannelList';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Deferred } from '../../../components/ui/Deferred';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { useSectionText } from '../../../i18n/section-messages';
import { useBundle } from '../../../stores/hooks';
import { COMPLAINT_TYPES, type ComplaintDraft } from '../../../stores/records';
import { ComplaintTextField } from '../components/ComplaintTextField';
import { DraftList } from '../components/DraftList';
import { useComplaintForm } from '../hooks/use-complaint-form';
import { useComplaintText } from '../messages';
import type { ComplaintField } from '../model/complaint-rules';

const FIELDS: ComplaintField[] = ['subject', 'text'];

export function ComplaintsScreen(): ReactElement {
  const t = useComplaintText();
  const tSection = useSectionText();
  const hotlines = findHotlines(useBundle(), 'complaints');
  const {
    draft,
    showsErrors = false,
    failure,
    isSaved,
    editDraft,
    openDraft,
    continueToPortal,
  } = useComplaintForm();
  const scrollRef = useRef<ScrollView>(null);
  const scrollToTop = (): void => scrollRef.current?.scrollTo({ y: 0, animated: false });

  function handleOpen(nextDraft?: ComplaintDraft): void {
    openDraft(nextDraft);
    scrollToTop();
  }

  function handleContinue(): Promise<void> {
    Keyboard.dismiss();
    scrollToTop();
    return continueToPortal();
  }

  return (
    <Screen
      title={tSection('complaints')}
      scrollRef={scrollRef}
      actions={
        `${draft.subject}${draft.text}` !== '' && (
          <IconButton icon={SquarePenIcon} label={t('newMessage')} onPress={() => handleOpen()} />
        )
      }
      footer={<Button label={t('continue')} onPress={handleContinue} />}
    >
      {!isSaved && (
        <Callout
          isAnnounced
          tone="danger"
          title={t('draftNotSaved')}
          body={t('draftNotSavedHint')}
        />
      )}
      {failure ? (
        <Callout isAnnounced tone="warning" title={t(failure)} body={t('draftKept')} />
      ) : (
        <AppText variant="bodySmall" colour="textMuted">
          {t('intro')}
        </AppText>
      )}
      <ChipGroup
        label={t('type')}
        choices={COMPLAINT_TYPES.map((value) => ({ value, label: t(value) }))}
        value={draft.type}
        onChange={(type) => editDraft({ type })}
      />
      {FIELDS.map((field) => (
        <ComplaintTextField
          key={field}
          field={field}
          value={draft[field]}
          showsErrors={showsErrors}
          scrollRef={scrollRef}
          onChange={(value) => editDraft({ [field]: value })}
        />
      ))}
      <DraftList onOpen={handleOpen} onDeleted={({ id }) => id === draft.id && openDraft()} />
      {hotlines.length > 0 && (
        <Section title={t('hotline')}>
          <Deferred>
            <ChannelList channels={hotlines} />
          </Deferred>
        </Section>
      )}
    </Screen>
  );
}
