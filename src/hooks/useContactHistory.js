import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { fetchContactAttempts } from '../api/services/attemptsApi';
import { useUnsentWrites } from './useWrites';

/**
 * Returns `{ entries, isLoading, error, refetch }`: the results of `contact`, newest first. An entry is
 * `{ id, result, attempt?, writeId? }`, where `writeId` marks an unsent result. The contact's last result is
 * listed even if the attempts cannot be loaded. A call that left only notes has a `result` with no `outcome`,
 * and is omitted if a redial's result includes those notes.
 */
export function useContactHistory(contact) {
  const writes = useUnsentWrites();
  const {
    data: attempts,
    isLoading,
    error,
    refetch,
  } = useQuery({
    queryKey: queryKeys.contactAttempts(contact.campaignId, contact.id),
    queryFn: () => fetchContactAttempts(contact.id),
  });

  const entriesById = new Map(attempts?.map((attempt) => [attempt.id, { result: attempt, attempt }]));
  if (contact.lastResult && !entriesById.has(contact.lastResult.attemptId))
    entriesById.set(contact.lastResult.attemptId, { result: contact.lastResult });
  for (const { id: writeId, type, payload, createdAt } of writes) {
    if (type !== 'saveResult' || payload.contactId !== contact.id) continue;
    const result = { startedAt: createdAt, ...entriesById.get(payload.attemptId)?.result, ...payload.result };
    entriesById.set(payload.attemptId, { result, writeId });
  }

  const savedNotes = [...entriesById.values()].flatMap(
    ({ result }) => (result.outcome && result.notes) || [],
  );
  const entries = [...entriesById]
    .filter(([, { result }]) => result.outcome || !savedNotes.some((notes) => notes.includes(result.notes)))
    .map(([id, entry]) => ({ id, ...entry }))
    .sort((first, second) => new Date(second.result.startedAt) - new Date(first.result.startedAt));
  return { entries, isLoading, error: attempts ? null : error, refetch };
}
