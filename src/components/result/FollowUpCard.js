import { useCampaign } from '../../contexts/CampaignContext';
import { useResultStyles } from '../../styles/resultStyles';
import {
  canMarkDoNotCall,
  getCallbackTime,
  isCallbackChosen,
  isDoNotCallChosen,
} from '../../utils/resultForm';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/ChipGroup';
import { DateTimeField } from '../common/DateTimeField';
import { FieldError } from '../common/FieldError';
import { SwitchRow } from '../common/SwitchRow';

const CALLBACK_CHOICES = [
  { value: 'hour', label: 'In an hour' },
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'week', label: 'Next week' },
];

function CallbackFields({ values, error, setValues }) {
  const { timeZone } = useCampaign();
  return (
    <>
      <ChipGroup
        label="When to call back"
        options={CALLBACK_CHOICES}
        value={values.callbackChoice}
        onChange={(choice) =>
          setValues({ callbackChoice: choice, callbackAt: getCallbackTime(choice, new Date(), timeZone) })
        }
      />
      {values.callbackAt && (
        <DateTimeField
          label="Callback"
          hasTime
          timeZone={timeZone}
          value={new Date(values.callbackAt)}
          onChange={(date) =>
            setValues({ callbackChoice: null, callbackAt: new Date(date.getTime()).toISOString() })
          }
        />
      )}
      <FieldError message={error} />
    </>
  );
}

/** What follows the call: a callback, which any outcome can have, or no further calls. */
export function FollowUpCard({ form: { target, values, errors, setValues } }) {
  const styles = useResultStyles();
  const isCallbackOutcome = values.outcome === 'callback';
  const hasCallback = isCallbackChosen(values);
  return (
    <Card
      title={isCallbackOutcome ? 'When to call back' : undefined}
      style={[!hasCallback && styles.compactCard, errors.callback && styles.invalidCard]}
    >
      {canMarkDoNotCall(values.outcome) && !target.isDoNotCall && (
        <SwitchRow
          icon="ban-outline"
          label="Do not call again"
          hint={values.isDoNotCall ? 'Applies to the whole campaign' : undefined}
          value={values.isDoNotCall}
          onChange={(isDoNotCall) => setValues({ isDoNotCall })}
        />
      )}
      {!isCallbackOutcome && !isDoNotCallChosen(values) && (
        <SwitchRow
          icon="time-outline"
          label="Add a callback"
          value={values.hasCallback}
          onChange={(isOn) => setValues({ hasCallback: isOn })}
        />
      )}
      {hasCallback && <CallbackFields values={values} error={errors.callback} setValues={setValues} />}
    </Card>
  );
}
