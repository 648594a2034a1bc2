import { redeemInvitationCode } from '../../api/services/teamApi';
import { PageIntro } from '../../components/account/PageIntro';
import { FormTextField } from '../../components/common/FormTextField';
import { Page } from '../../components/common/Page';
import { FormFooter } from '../../components/settings/FormFooter';
import { useOpenJoinedCampaign } from '../../hooks/useReceivedInvitations';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useTeamStyles } from '../../styles/teamStyles';
import { getFieldRules } from '../../utils/forms';

export function InvitationCodePage() {
  const styles = useTeamStyles();
  const openJoinedCampaign = useOpenJoinedCampaign();
  const request = useRequestForm({
    defaultValues: { code: '' },
    sendValues: (values) => redeemInvitationCode(values).then(openJoinedCampaign),
  });

  return (
    <Page footer={<FormFooter request={request} label="Join campaign" />}>
      <PageIntro icon="ticket" title="Enter your invitation code">
        It&apos;s in the email from the campaign&apos;s owner. It works even if that went to another address
        of yours.
      </PageIntro>
      <FormTextField
        control={request.form.control}
        name="code"
        label="Invitation code"
        placeholder="XXXX-XXXX-XXXX"
        rules={getFieldRules('InvitationCodeInput', 'code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={request.submit}
        style={styles.codeInput}
      />
    </Page>
  );
}
