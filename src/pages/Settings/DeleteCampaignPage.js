import { PageIntro } from '../../components/account/PageIntro';
import { AppText } from '../../components/common/AppText';
import { FormTextField } from '../../components/common/FormTextField';
import { Page } from '../../components/common/Page';
import { FormFooter } from '../../components/settings/FormFooter';
import { useCampaign } from '../../contexts/CampaignContext';
import { useDeleteCampaign } from '../../hooks/useCampaignSettings';
import { useRequestForm } from '../../hooks/useRequestForm';
import { getFieldRules } from '../../utils/forms';

export function DeleteCampaignPage() {
  const { name } = useCampaign();
  const request = useRequestForm({ defaultValues: { name: '' }, sendValues: useDeleteCampaign() });

  return (
    <Page footer={<FormFooter request={request} label="Delete campaign forever" variant="destructive" />}>
      <PageIntro icon="trash" tone="danger" title="Delete this campaign?">
        All its donors, sessions, results and pledges are deleted for everyone on the team, and any call in
        progress ends. This can&apos;t be undone.
      </PageIntro>
      <AppText>
        Type <AppText variant="strong">{name}</AppText> to confirm.
      </AppText>
      <FormTextField
        control={request.form.control}
        name="name"
        label="Campaign name"
        rules={getFieldRules('CampaignDeletionInput', 'name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Page>
  );
}
