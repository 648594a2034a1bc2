import { Controller } from 'react-hook-form';
import { EmailField } from '../../components/account/EmailField';
import { PageIntro } from '../../components/account/PageIntro';
import { Page } from '../../components/common/Page';
import { SectionHeading } from '../../components/common/SectionHeading';
import { FormFooter } from '../../components/settings/FormFooter';
import { RoleOptions } from '../../components/team/RoleOptions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useCreateInvitation } from '../../hooks/useTeam';
import { showToast } from '../../stores/feedbackStore';

export function InviteMemberPage({ navigation }) {
  const sendInvitation = useCreateInvitation();
  const request = useRequestForm({
    // The default is the role with the least access.
    defaultValues: { email: '', role: 'principal' },
    sendValues: ({ email, role }) => sendInvitation({ email: email.trim(), role }),
    onSuccess({ email }) {
      navigation.popTo('Main', { screen: 'Team' });
      showToast({ tone: 'success', message: `Invitation sent to ${email}` });
    },
  });
  const { control, formState } = request.form;
  useDiscardGuard(Boolean(formState.dirtyFields.email), {
    title: 'Discard this invitation?',
    message: "It hasn't been sent yet.",
  });

  return (
    <Page
      leading="close"
      footer={<FormFooter request={request} label="Send invitation" icon="paper-plane" />}
    >
      <PageIntro icon="person-add" title="Invite someone">
        We&apos;ll email them an invitation that works for 7 days. They don&apos;t need an account yet.
      </PageIntro>
      <EmailField
        control={control}
        schemaName="InvitationInput"
        label="Their email"
        autoComplete="off"
        textContentType="none"
        enterKeyHint="done"
      />
      <SectionHeading title="Role" />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleOptions value={field.value} onChange={field.onChange} />}
      />
    </Page>
  );
}
