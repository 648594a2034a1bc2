import { Controller } from 'react-hook-form';
import { TimeZoneField } from '../../components/campaigns/TimeZoneField';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { FormFooter } from '../../components/settings/FormFooter';
import { useCampaign } from '../../contexts/CampaignContext';
import { useUpdateCampaign } from '../../hooks/useCampaignSettings';
import { useSettingsForm } from '../../hooks/useSettingsForm';
import { getFieldRules } from '../../utils/forms';

export function CampaignDetailsPage() {
  const { name, timeZone, donationUrl } = useCampaign();
  const request = useSettingsForm({
    defaultValues: { name, timeZone, donationUrl: donationUrl ?? '' },
    sendValues: useUpdateCampaign(),
    successMessage: 'Campaign saved',
  });
  const { control, formState } = request.form;

  return (
    <Page title="Campaign details" footer={<FormFooter request={request} label="Save" />}>
      <FormTextField
        control={control}
        name="name"
        label="Campaign name"
        rules={getFieldRules('CampaignInput', 'name')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <TimeZoneField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      {formState.dirtyFields.timeZone && (
        <Notice message="Scheduled sessions don't move. Their times, and today's totals, will be shown in the new zone." />
      )}
      <FormTextField
        control={control}
        name="donationUrl"
        label="Donation link"
        placeholder="https://"
        hint="Optional. The page where donors give online."
        rules={getFieldRules('CampaignPatch', 'donationUrl')}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={request.submit}
      />
    </Page>
  );
}
