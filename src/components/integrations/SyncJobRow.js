import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useSyncJobActions } from '../../hooks/useSyncJobs';
import { useIntegrationStyles } from '../../styles/integrationStyles';
import { CRM_DISPLAY, describeJobContent, describeJobDelay, JOB_STATE_DISPLAY } from '../../utils/crm';
import { formatDayAndTime } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';

function JobActions({ job }) {
  const styles = useIntegrationStyles();
  const { retryJob, confirmDismissal, isRetrying, isDismissing } = useSyncJobActions(job);
  return (
    <View style={styles.jobActions}>
      {job.lastError !== 'key_rejected' && (
        <Button
          label="Retry"
          aria-label={`Retry ${job.contactName}`}
          icon="refresh"
          variant="secondary"
          isCompact
          isLoading={isRetrying}
          onPress={retryJob}
          style={styles.jobAction}
        />
      )}
      <Button
        label="Dismiss"
        aria-label={`Dismiss ${job.contactName}`}
        variant="plain"
        isCompact
        isLoading={isDismissing}
        onPress={confirmDismissal}
        style={styles.jobAction}
      />
    </View>
  );
}

export function SyncJobRow({ job }) {
  const styles = useIntegrationStyles();
  const { timeZone } = useCampaign();
  const stateDisplay = JOB_STATE_DISPLAY[job.state];
  const delayText = describeJobDelay(job, timeZone);
  const hasFailed = Boolean(job.lastError) && job.state !== 'sending';
  return (
    <View style={styles.job}>
      <View accessible style={styles.heading}>
        <Avatar name={job.contactName} tone={stateDisplay.tone} />
        <View style={styles.fill}>
          <AppText variant="strong" numberOfLines={2}>
            {job.contactName}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {CRM_DISPLAY[job.target].name} · {describeJobContent(job)}
          </AppText>
          {job.state === 'done' && (
            <AppText variant="caption" color="textSecondary">
              {formatDayAndTime(job.finishedAt, timeZone)}
            </AppText>
          )}
        </View>
        <Badge {...stateDisplay} />
      </View>
      {delayText && <AppText variant="secondary">{delayText}</AppText>}
      {hasFailed && <JobActions job={job} />}
    </View>
  );
}
