import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useCampaign } from '../contexts/CampaignContext';
import { isWithinCallingHours } from '../utils/dates';
import { formatMoney, parseAmount } from '../utils/money';
import { getPreferredPhone } from '../utils/phones';
import { getFollowUpBody } from '../utils/texts';
import { useContactCalls } from './useCalls';
import { useMembers } from './useCampaigns';
import { useCurrentUser } from './useCurrentUser';
import { useTextingBlockedReason, useTextingStatus } from './useTexts';
import { useTextTemplates } from './useTextTemplates';
import { confirmTextOutsideHours } from './useThreadActions';

/** A text that stays in the write queue for longer than this needs a new confirmation. */
const CONFIRMATION_LIFETIME_MS = 15 * 60_000;

function useMergeValues(call, { askCents }, { outcome, amountText }) {
  const { donationUrl, role } = useCampaign();
  const user = useCurrentUser();
  const principal = useMembers().data?.find(({ userId }) => userId === call?.principalId);
  const pledgeCents = outcome === 'pledged' && parseAmount(amountText);
  return {
    first_name: call?.contact.firstName,
    ask: askCents && formatMoney(askCents),
    pledge: pledgeCents && formatMoney(pledgeCents),
    principal_name: principal?.displayName ?? (role === 'staff' ? null : user.displayName),
    donate_link: donationUrl,
  };
}

/**
 * Returns the follow-up that fits the result `values` of `target` (see `useResultForm`), or null if there is none.
 * It reads only cached data. `buildWrites()` gives the text's write, which is separate from the result's.
 */
export function useFollowUpText(target, values) {
  const { data: calls } = useContactCalls(target.contactId);
  const { data: templates = [] } = useTextTemplates();
  const textingBlockedReason = useTextingBlockedReason();
  const { unavailableMessage } = useTextingStatus();
  const [choice, setChoice] = useState(null);

  const { attemptId, contactId, resultFields } = target;
  const call = calls?.find(({ id }) => id === resultFields.callId) ?? calls?.[0];
  const body = getFollowUpBody(templates, values, useMergeValues(call, target, values));
  if (!call || !body || call.contact.doNotCall || target.saved) return null;

  const { contact } = call;
  const phone = contact.phones.find(({ e164 }) => e164 === resultFields.e164) ?? getPreferredPhone(contact);
  if (!phone || phone.isWrongNumber) return null;
  // Switching it on applies to the text that was previewed, not to that of another outcome.
  const isChosen = choice?.attemptId === attemptId && choice.outcome === values.outcome;
  // A chosen text survives a loss of connection, and waits in the write queue.
  const blockedReason = isChosen ? unavailableMessage : textingBlockedReason;
  const isOn = isChosen && !blockedReason;

  async function setIsOn(value) {
    if (!value) return setChoice(null);
    const isOutsideHours = !isWithinCallingHours(new Date(), phone.timeZones);
    if (isOutsideHours && !(await confirmTextOutsideHours(contact, phone.timeZones))) return;
    const confirmedUntil = isOutsideHours ? Date.now() + CONFIRMATION_LIFETIME_MS : 0;
    setChoice({ attemptId, outcome: values.outcome, textId: randomUUID(), confirmedUntil });
  }

  function buildWrites() {
    if (!isOn) return [];
    const message = { id: choice.textId, body, e164: phone.e164 };
    const payload = {
      callId: resultFields.callId,
      contactId,
      message,
      confirmedUntil: choice.confirmedUntil,
    };
    return [{ type: 'sendText', subject: target.name, payload }];
  }

  return { contact, phone, body, blockedReason, isOn, setIsOn, buildWrites };
}
