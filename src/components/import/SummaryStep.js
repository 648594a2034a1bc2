import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSessionById } from '../../hooks/useSessions';
import { useStartCalling } from '../../hooks/useStartCalling';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { formatCount, pluralize } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { GradientCard } from '../common/GradientCard';
import { Icon } from '../common/Icon';
import { Page } from '../common/Page';
import { ImportCounts } from './ImportCounts';
import { RowIssues } from './RowIssues';

function UnassignedActions({ callIds }) {
  const navigation = useNavigation();
  const layoutStyles = useLayoutStyles();
  const { startCalling, isStarting } = useStartCalling();
  const viewList = () => navigation.popTo('Main', { screen: 'UnassignedCalls' });
  if (callIds.length === 0) return <Button label="View the list" onPress={viewList} />;

  const secondaryProps = { variant: 'secondary', isCompact: true, style: layoutStyles.fill };
  return (
    <>
      <View style={layoutStyles.row}>
        <Button
          label="New session"
          onPress={() => navigation.replace('NewSession', { callIds })}
          {...secondaryProps}
        />
        <Button label="View the list" onPress={viewList} {...secondaryProps} />
      </View>
      <Button
        label="Start calling"
        icon="call"
        isLoading={isStarting}
        onPress={() => startCalling(callIds)}
      />
    </>
  );
}

function SessionActions({ sessionId, canStartCalling }) {
  const navigation = useNavigation();
  const viewList = () => navigation.popTo('CallList', { sessionId });
  if (!canStartCalling) return <Button label="View the list" onPress={viewList} />;
  return (
    <>
      <Button label="View the list" variant="secondary" isCompact onPress={viewList} />
      <Button label="Start calling" icon="call" onPress={() => navigation.replace('Dialer', { sessionId })} />
    </>
  );
}

function describeCalls(callCount, session) {
  if (callCount === 0) return 'No new calls were added.';
  const countText = pluralize(callCount, 'call is', 'calls are');
  return session ? `${countText} ready in ${session.title}.` : `${countText} ready.`;
}

export function SummaryStep({ file, batch }) {
  const { sessionId, callIds, rowsOk, skippedCount } = batch;
  const layoutStyles = useLayoutStyles();
  const user = useCurrentUser();
  const { data: session } = useSessionById(sessionId);
  const footer = sessionId ? (
    <SessionActions
      sessionId={sessionId}
      canStartCalling={callIds.length > 0 && session?.principalId === user.id}
    />
  ) : (
    <UnassignedActions callIds={callIds} />
  );

  return (
    <Page title="Import a CSV" subtitle={file.name} leading="close" footer={footer}>
      <GradientCard>
        <View style={layoutStyles.row}>
          <Icon name="checkmark-circle" size={18} color="onPrimary" />
          <AppText variant="overline" color="onPrimary">
            Import finished
          </AppText>
        </View>
        <AppText role="heading" variant="display" color="onPrimary">
          {`${formatCount(rowsOk)} imported`}
        </AppText>
        <AppText color="onPrimary">
          {describeCalls(callIds.length, session)}
          {skippedCount > 0 && ' To add the skipped rows, fix them and import the file again.'}
        </AppText>
      </GradientCard>
      <ImportCounts batch={batch} />
      <RowIssues batch={batch} />
    </Page>
  );
}
