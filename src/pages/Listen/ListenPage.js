import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { ListenView } from '../../components/listen/ListenView';
import { useListenController, useListening } from '../../contexts/ListenControllerContext';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { useAttempt } from '../../hooks/useAttempt';

function JoiningView({ attemptId }) {
  const { stopListening } = useListenController();
  const { error } = useAttempt(attemptId);
  return (
    <Page
      title="Joining…"
      leading="minimize"
      footer={<Button label="Leave" variant="secondary" onPress={stopListening} />}
    >
      <QueryView query={{ error }} />
    </Page>
  );
}

/** Shows the listen-in that `useStartListening` started, and closes when it stops. No route parameters. */
export function ListenPage({ navigation }) {
  const { store, stopListening } = useListenController();
  const listening = useListening();
  const isFocused = useIsFocused();
  const isStopped = listening === null;

  useEffect(() => {
    if (isStopped && isFocused) navigation.goBack();
  }, [isStopped, isFocused, navigation]);

  // With nothing to hear or to wait for, there is nothing for the call bar to lead back to.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const { status, isFollowing } = store.getState().listening ?? {};
        if (!isFollowing && ['call_ended', 'listener_removed'].includes(status)) stopListening();
      }),
    [navigation, store, stopListening],
  );

  return (
    <ThemeProvider scheme="dark">
      {isStopped && <Page leading={null} />}
      {listening?.attempt && <ListenView listening={listening} />}
      {listening && !listening.attempt && <JoiningView attemptId={listening.attemptId} />}
    </ThemeProvider>
  );
}
