import { Controller } from 'react-hook-form';
import { FormErrorNotice } from '../../components/account/FormErrorNotice';
import { PageIntro } from '../../components/account/PageIntro';
import { CallerIdField } from '../../components/campaigns/CallerIdField';
import { SetupPage } from '../../components/campaigns/SetupPage';
import { TimeZoneField } from '../../components/campaigns/TimeZoneField';
import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import { InvitationCodeButton } from '../../components/team/InvitationCodeButton';
import { useCreateCampaign } from '../../hooks/useCampaignRequests';
import { useCapabilities } from '../../hooks/useCampaigns';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOpenCampaign } from '../../hooks/useOpenCampaign';
import { useRequestForm } from '../../hooks/useRequestForm';
import { getFieldRules } from '../../utils/forms';
import { getDeviceTimeZone } from '../../utils/timeZoneOptions';

/** The country that the server gives a new campaign. */
const DEFAULT_COUNTRY = 'US';

export function CreateCampaignPage({ navigation }) {
  const createCampaign = useCreateCampaign();
  const openCampaign = useOpenCampaign();
  const hasTelephony = useCapabilities().data?.hasTelephony ?? true;
  const { form, submit, isSubmitting } = useRequestForm({
    defaultValues: { name: '', timeZone: getDeviceTimeZone(), callerIdE164: '' },
    sendValues: (values) => createCampaign({ ...values, name: values.name.trim() }),
    onSuccess({ id }) {
      // The form leaves the stack, so that going back cannot submit it again.
      if (hasTelephony) navigation.replace('CallerId', { campaignId: id });
      else openCampaign(id);
    },
  });
  useDiscardGuard(form.formState.isDirty, {
    title: 'Discard this campaign?',
    message: "It hasn't been created yet.",
  });

  return (
    <SetupPage
      footer={
        <>
          <FormErrorNotice control={form.control} />
          <Button label="Create campaign" isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <PageIntro icon="flag" title="Set up your campaign">
        It holds your donors, call lists and pledges. You&apos;ll be its owner.
      </PageIntro>
      <FormTextField
        control={form.control}
        name="name"
        label="Campaign name"
        rules={getFieldRules('CampaignInput', 'name')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('callerIdE164')}
      />
      <Controller
        control={form.control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <TimeZoneField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      <CallerIdField
        control={form.control}
        country={DEFAULT_COUNTRY}
        hint={
          hasTelephony
            ? "The number donors see when you call. You'll verify it next."
            : "Your campaign's phone number."
        }
        onSubmitEditing={submit}
      />
      <InvitationCodeButton />
    </SetupPage>
  );
}
