import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { REQUEST_TIMEOUT_MS } from '../../api/httpClient';
import { restartFirstFetches } from '../../api/queryCache';
import { useTheme } from '../../contexts/ThemeContext';
import { useFeedbackStyles } from '../../styles/feedbackStyles';
import { describeError } from '../../utils/errorMessages';
import { EmptyState } from './EmptyState';

const ERROR_HEADINGS = {
  network_error: { icon: 'cloud-offline', tone: 'warning', title: 'No connection' },
  timeout: { icon: 'hourglass', tone: 'warning', title: 'This is taking too long' },
};
const DEFAULT_ERROR_HEADING = { icon: 'alert-circle', tone: 'danger', title: "Couldn't load this" };

function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      {...(ERROR_HEADINGS[error.code] ?? DEFAULT_ERROR_HEADING)}
      message={describeError(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}

/** A list of several pages can take longer than one request's timeout, so the spinner has its own. */
function LoadingState({ onRetry }) {
  const { colors } = useTheme();
  const styles = useFeedbackStyles();
  const [isTimedOut, setIsTimedOut] = useState(false);

  useEffect(() => {
    if (isTimedOut) return undefined;
    const timer = setTimeout(() => setIsTimedOut(true), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isTimedOut]);

  function handleRetry() {
    setIsTimedOut(false);
    onRetry();
  }

  if (isTimedOut) return <ErrorState error={{ code: 'timeout' }} onRetry={handleRetry} />;
  return (
    <View style={styles.state}>
      <ActivityIndicator accessible accessibilityLabel="Loading" size="large" color={colors.accent} />
    </View>
  );
}

/** Renders `children(data)` once `query` has data, cached or fresh. Until then: a spinner, or the error with Retry. */
export function QueryView({ query: { data, error }, children }) {
  const queryClient = useQueryClient();
  const retry = () => restartFirstFetches(queryClient);
  if (data !== undefined) return children(data);
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return <LoadingState onRetry={retry} />;
}
