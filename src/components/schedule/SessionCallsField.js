import { useController, useWatch } from 'react-hook-form';
import { pluralize } from '../../utils/numbers';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ListLengthMeter } from './ListLengthMeter';

function CopyListRow({ control, callCount }) {
  const { field } = useController({ control, name: 'isListCopied' });
  return (
    <ListRow
      role="checkbox"
      title="Copy the call list"
      subtitle={`${pluralize(callCount, 'call')}, all to be made again`}
      leading={<IconBox icon="copy" />}
      isSelected={field.value}
      onPress={() => field.onChange(!field.value)}
    />
  );
}

/**
 * The calls of a session form. `listedCount` calls are already in the session or, with `isCopy`, in the original.
 * Without `onPickCalls`, the attached calls are fixed.
 */
export function SessionCallsField({ control, listedCount, isCopy, onPickCalls }) {
  const [durationMin, isListCopied] = useWatch({ control, name: ['durationMin', 'isListCopied'] });
  const { field, fieldState } = useController({ control, name: 'callIds' });
  const attachedCount = field.value.length;
  const keptCount = isCopy && !isListCopied ? 0 : listedCount;
  const attachLabel = keptCount > 0 ? 'Attach more calls' : 'Attach calls';

  return (
    <>
      <ListGroup>
        {isCopy && listedCount > 0 && <CopyListRow control={control} callCount={listedCount} />}
        <ListRow
          title={attachedCount > 0 ? `${pluralize(attachedCount, 'call')} attached` : attachLabel}
          subtitle={
            onPickCalls ? 'Choose from the unassigned calls' : 'Moved here when you create the session'
          }
          leading={<IconBox icon="people" tone={attachedCount > 0 ? 'success' : 'accent'} />}
          trailing={onPickCalls && <Icon name="chevron-forward" size={18} color="textSecondary" />}
          onPress={onPickCalls}
        />
        <ListLengthMeter callCount={keptCount + attachedCount} durationMin={durationMin} />
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
