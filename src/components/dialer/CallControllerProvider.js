import { useEffect, useState } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { CallControllerContext } from '../../contexts/CallControllerContext';
import { useCampaign } from '../../contexts/CampaignContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAttemptSync } from '../../hooks/useAttemptSync';
import { useDeviceCallReturn } from '../../hooks/useDeviceCallReturn';
import { createCallController } from '../../stores/createCallController';

function ActiveCallSync() {
  useAttemptSync();
  useDeviceCallReturn();
  return null;
}

/** Keeps the campaign's active call running and current, whichever page is open. */
export function CallControllerProvider({ children }) {
  const adapters = useAdapters();
  const workspace = useWorkspace();
  const { id: campaignId } = useCampaign();
  const [controller] = useState(() => createCallController({ adapters, campaignId, workspace }));

  useEffect(() => () => controller.audioStore.getState().disconnect(), [controller]);

  return (
    <CallControllerContext value={controller}>
      <ActiveCallSync />
      {children}
    </CallControllerContext>
  );
}
