import { FormTextField } from '../../components/common/FormTextField';
import { ListGroup } from '../../components/common/ListGroup';
import { Page } from '../../components/common/Page';
import { FactRow } from '../../components/settings/FactRow';
import { FormFooter } from '../../components/settings/FormFooter';
import { useUpdateProfile } from '../../hooks/useAccount';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSettingsForm } from '../../hooks/useSettingsForm';
import { getFieldRules } from '../../utils/forms';

export function ProfilePage() {
  const { displayName, email } = useCurrentUser();
  const request = useSettingsForm({
    defaultValues: { displayName },
    sendValues: useUpdateProfile(),
    successMessage: 'Profile saved',
  });

  return (
    <Page title="Profile" footer={<FormFooter request={request} label="Save" />}>
      <FormTextField
        control={request.form.control}
        name="displayName"
        label="Your name"
        hint="Your team sees it on sessions and call results."
        rules={getFieldRules('UserPatch', 'displayName')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={request.submit}
      />
      <ListGroup>
        <FactRow icon="mail" title="You sign in with" text={email} />
      </ListGroup>
    </Page>
  );
}
