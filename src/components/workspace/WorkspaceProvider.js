import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { WorkspaceContext } from '../../contexts/WorkspaceContext';
import { createWorkspace } from '../../stores/createWorkspace';
import { clearFeedback } from '../../stores/feedbackStore';
import { EmptyState } from '../common/EmptyState';
import { LaunchView } from '../common/LaunchView';

/** Restores the user's stored data, then renders `children`. Give it `key={token}`. */
export function WorkspaceProvider({ userId, token, children }) {
  const [workspace] = useState(() => createWorkspace({ userId, token }));
  const [status, setStatus] = useState('restoring');

  useEffect(() => {
    if (status === 'restoring') {
      workspace.restore().then(
        () => setStatus('ready'),
        () => setStatus('failed'),
      );
    }
    return status === 'ready' ? workspace.start() : undefined;
  }, [workspace, status]);

  useEffect(() => clearFeedback, []);

  if (status === 'restoring') return <LaunchView />;
  if (status === 'failed') {
    return (
      <LaunchView>
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title="Couldn't open your saved work"
          message="Nothing was deleted. Try again, or update Pledgeline if a newer version is available."
          action={{ label: 'Try again', onPress: () => setStatus('restoring') }}
        />
      </LaunchView>
    );
  }
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}
