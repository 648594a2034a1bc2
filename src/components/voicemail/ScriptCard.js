import { useCampaign } from '../../contexts/CampaignContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { buildScript } from '../../utils/voicemails';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** A message for the user to read out, addressed to `firstName` if it is given. */
export function ScriptCard({ title, firstName, variant = 'body' }) {
  const campaign = useCampaign();
  const { displayName } = useCurrentUser();
  return (
    <Card title={title}>
      <AppText variant={variant}>{buildScript(campaign, { speakerName: displayName, firstName })}</AppText>
    </Card>
  );
}
