import { useState } from 'react';
import { useCampaign } from '../../contexts/CampaignContext';
import { useInvitationActions } from '../../hooks/useTeam';
import { ROLE_LABELS } from '../../utils/labels';
import { describeExpiry } from '../../utils/team';
import { ActionSheet } from '../common/ActionSheet';
import { Badge } from '../common/Badge';
import { IconBox } from '../common/IconBox';
import { PersonRow } from './PersonRow';

export function InvitationRow({ invitation }) {
  const { email, role, expiresAt, isExpired } = invitation;
  const { timeZone } = useCampaign();
  const { sendAgain, confirmRevocation, isPending } = useInvitationActions(invitation);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions = [
    {
      label: 'Resend invitation',
      hint: 'Emails a new code that works for 7 days.',
      icon: 'paper-plane-outline',
      onPress: sendAgain,
    },
    {
      label: 'Revoke invitation',
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: confirmRevocation,
    },
  ];

  return (
    <>
      <PersonRow
        leading={<IconBox icon="mail" tone={isExpired ? 'danger' : 'neutral'} size={40} />}
        title={email}
        badge={isExpired && <Badge label="Expired" tone="danger" />}
        subtitle={`${ROLE_LABELS[role]} · ${isExpired ? 'Resend to renew it' : describeExpiry(expiresAt, timeZone)}`}
        trailingIcon="ellipsis-horizontal"
        isDisabled={isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ActionSheet title={email} actions={actions} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
