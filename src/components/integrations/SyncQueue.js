import { useRetryAllJobs, useSyncJobs } from '../../hooks/useSyncJobs';
import { describeError } from '../../utils/errorMessages';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { IconBox } from '../common/IconBox';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';
import { SectionHeading } from '../common/SectionHeading';
import { SyncJobRow } from './SyncJobRow';

function JobSection({ title, action, query }) {
  if (query.data.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} action={action} />
      <ListGroup>
        {query.data.map((job) => (
          <SyncJobRow key={job.id} job={job} />
        ))}
      </ListGroup>
      {query.isFetchNextPageError && <FieldError message={describeError(query.error)} />}
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="plain"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

/** The failed, waiting and finished jobs. */
export function SyncQueue() {
  const errorQuery = useSyncJobs('error');
  const pendingQuery = useSyncJobs('pending');
  const doneQuery = useSyncJobs('done');
  const retryAllJobs = useRetryAllJobs();
  const queries = [errorQuery, pendingQuery, doneQuery];
  const unloadedQuery = queries.find(({ data }) => !data);
  if (unloadedQuery) return <QueryView query={unloadedQuery} />;

  if (queries.every(({ data }) => data.length === 0)) {
    return (
      <ListGroup>
        <ListRow
          title="Nothing to send yet"
          subtitle="Saved results show up here."
          leading={<IconBox icon="sync" tone="neutral" />}
        />
      </ListGroup>
    );
  }
  const canRetry = errorQuery.data.some(({ lastError }) => lastError !== 'key_rejected');
  return (
    <>
      <JobSection
        title="Needs attention"
        action={canRetry && { label: 'Retry all', onPress: retryAllJobs }}
        query={errorQuery}
      />
      <JobSection title="In the queue" query={pendingQuery} />
      <JobSection title="Recently synced" query={doneQuery} />
    </>
  );
}
