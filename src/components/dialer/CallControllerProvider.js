import { useEffect, useState } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { CallControllerContext } from '../../contexts/CallControllerContext';
import { useCampaign } from '../../contexts/CampaignContext';
import { ListenControllerContext } from '../../contexts/ListenControllerContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAttemptSync } from '../../hooks/useAttemptSync';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDeviceCallReturn } from '../../hooks/useDeviceCallReturn';
import { useListenSync } from '../../hooks/useListenSync';
import { createCallController } from '../../stores/createCallController';
import { createListenController } from '../../stores/createListenController';

function ActiveCallSync() {
  useAttemptSync();
  useDeviceCallReturn();
  useListenSync();
  return null;
}

/** Keeps the campaign's active call and listen-in running and current, whichever page is open. */
export function CallControllerProvider({ children }) {
  const adapters = useAdapters();
  const workspace = useWorkspace();
  const { id: campaignId } = useCampaign();
  const { id: userId } = useCurrentUser();
  const [controller] = useState(() => createCallController({ adapters, campaignId, workspace }));
  const [listenController] = useState(() => createListenController({ adapters, userId, workspace }));

  useEffect(() => controller.start(), [controller]);
  useEffect(() => listenController.start(), [listenController]);

  return (
    <CallControllerContext value={controller}>
      <ListenControllerContext value={listenController}>
        <ActiveCallSync />
        {children}
      </ListenControllerContext>
    </CallControllerContext>
  );
}
