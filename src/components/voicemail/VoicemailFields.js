import { Controller } from 'react-hook-form';
import { useCampaign } from '../../contexts/CampaignContext';
import { getFieldRules } from '../../utils/forms';
import { FormTextField } from '../common/FormTextField';
import { CheckboxCard } from './CheckboxCard';

/** The fields `name` and `isIdentificationConfirmed` of a react-hook-form `control`. */
export function VoicemailFields({ control }) {
  const campaign = useCampaign();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rules={getFieldRules('VoicemailInput', 'name')}
        label="Name"
        hint="Only your team sees this."
        autoComplete="off"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="isIdentificationConfirmed"
        render={({ field }) => (
          <CheckboxCard
            label={`It names ${campaign.name} at the start and gives a call-back number`}
            hint="The law requires both. A recording can't be dropped until this is checked."
            isChecked={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
