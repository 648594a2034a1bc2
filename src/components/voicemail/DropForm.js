import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { storeContact } from '../../api/queryCache';
import { setVoicemailConsent } from '../../api/services/voicemailsApi';
import { describeDropRefusal, formatAudioTime } from '../../utils/voicemails';
import { FooterNote } from '../callList/FooterNote';
import { Button } from '../common/Button';
import { IconBox } from '../common/IconBox';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { CheckboxCard } from './CheckboxCard';
import { ScriptCard } from './ScriptCard';

function describeVoicemail({ durationSec, isDefault, isIdentificationConfirmed }) {
  const details = [
    formatAudioTime(durationSec),
    isDefault && 'Default',
    !isIdentificationConfirmed && 'Needs confirming',
  ];
  return details.filter(Boolean).join(' · ');
}

/** The choice among `voicemails`, which is not empty, and the contact's consent if it is not on record. */
export function DropForm({ contact, phone, voicemails, onDrop, onDropped }) {
  const queryClient = useQueryClient();
  const [selectedId, setSelectedId] = useState(null);
  const [isConsentChecked, setIsConsentChecked] = useState(false);
  const voicemail =
    voicemails.find(({ id }) => id === selectedId) ??
    voicemails.find(({ isDefault }) => isDefault) ??
    voicemails[0];
  const hasConsent = contact.hasVoicemailConsent || isConsentChecked;

  const consentMutation = useMutation({
    mutationFn: () => setVoicemailConsent(contact.id, true),
    onSuccess: (savedContact) => storeContact(queryClient, savedContact),
  });
  const dropMutation = useMutation({ mutationFn: async () => onDrop(voicemail.id), onSuccess: onDropped });
  const error = dropMutation.error ?? consentMutation.error;
  const refusal = voicemail.isIdentificationConfirmed ? error : { code: 'identification_unconfirmed' };

  function requestDrop() {
    if (contact.hasVoicemailConsent) dropMutation.mutate();
    // A callback of `mutate` is skipped after unmounting, so closing the sheet meanwhile dials nobody.
    else consentMutation.mutate(undefined, { onSuccess: () => dropMutation.mutate() });
  }

  return (
    <>
      <ListGroup role="radiogroup" aria-label="Recording">
        {voicemails.map((option) => (
          <ListRow
            key={option.id}
            title={option.name}
            subtitle={describeVoicemail(option)}
            leading={
              <IconBox icon="recording" tone={option.isIdentificationConfirmed ? 'accent' : 'warning'} />
            }
            isSelected={option.id === voicemail.id}
            onPress={() => setSelectedId(option.id)}
          />
        ))}
      </ListGroup>
      {!contact.hasVoicemailConsent && (
        <CheckboxCard
          label={`${contact.firstName} agreed to get recorded messages`}
          hint="The law requires it. You confirm once, and it's saved with your name and the date."
          isChecked={isConsentChecked}
          onChange={setIsConsentChecked}
        />
      )}
      {!hasConsent && <ScriptCard title="Not sure? Leave it live" firstName={contact.firstName} />}
      {refusal && <Notice tone="danger" message={describeDropRefusal(refusal, contact, phone)} />}
      <Button
        label="Drop this voicemail"
        icon="recording"
        isLoading={consentMutation.isPending || dropMutation.isPending}
        isDisabled={!hasConsent || !voicemail.isIdentificationConfirmed}
        onPress={requestDrop}
      />
      <FooterNote
        text={`It plays only after a machine's beep. If ${contact.firstName} picks up, you're on the call.`}
      />
    </>
  );
}
