import { changePassword } from '../../api/services/accountApi';
import { PageIntro } from '../../components/account/PageIntro';
import { PasswordField } from '../../components/account/PasswordField';
import { Page } from '../../components/common/Page';
import { FormFooter } from '../../components/settings/FormFooter';
import { useSettingsForm } from '../../hooks/useSettingsForm';

export function ChangePasswordPage() {
  const request = useSettingsForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    sendValues: changePassword,
    successMessage: 'Password changed',
  });
  const { control, setFocus } = request.form;

  return (
    <Page footer={<FormFooter request={request} label="Change password" />}>
      <PageIntro icon="lock-closed" title="Change your password">
        You&apos;ll stay signed in on this phone. Any other device is signed out.
      </PageIntro>
      <PasswordField
        control={control}
        schemaName="PasswordChangeInput"
        name="currentPassword"
        label="Current password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        schemaName="PasswordChangeInput"
        name="newPassword"
        label="New password"
        isNew
        onSubmitEditing={request.submit}
      />
    </Page>
  );
}
