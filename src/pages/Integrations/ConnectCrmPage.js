import { PageIntro } from '../../components/account/PageIntro';
import { FormTextField } from '../../components/common/FormTextField';
import { Page } from '../../components/common/Page';
import { KeyHelpCard } from '../../components/integrations/KeyHelpCard';
import { FormFooter } from '../../components/settings/FormFooter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useConnectIntegration } from '../../hooks/useIntegrations';
import { useRequestForm } from '../../hooks/useRequestForm';
import { showToast } from '../../stores/feedbackStore';
import { CRM_DISPLAY } from '../../utils/crm';
import { FIELD_MESSAGES } from '../../utils/errorMessages';
import { getFieldRules } from '../../utils/forms';

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

/** Route parameters: `system`, and `isReplacement` if it is already connected. */
export function ConnectCrmPage({ navigation, route }) {
  const { system, isReplacement } = route.params;
  const { name, icon, summary, keySteps } = CRM_DISPLAY[system];
  const hasApplicationName = system === 'ngp8';
  const request = useRequestForm({
    defaultValues: hasApplicationName ? { applicationName: '', apiKey: '' } : { apiKey: '' },
    sendValues: useConnectIntegration(system),
    onSuccess() {
      navigation.popTo('Main', { screen: 'Integrations' });
      showToast({ tone: 'success', message: isReplacement ? 'Key replaced' : `${name} connected` });
    },
  });
  const { control, formState, setFocus } = request.form;
  useDiscardGuard(formState.isDirty, { title: 'Discard this key?', message: "It hasn't been saved yet." });

  return (
    <Page
      leading="close"
      footer={<FormFooter request={request} label={isReplacement ? 'Save new key' : 'Connect'} icon="link" />}
    >
      <PageIntro icon={icon} title={isReplacement ? `New key for ${name}` : `Connect ${name}`}>
        {isReplacement ? "Anything that didn't go through is sent again with the new key." : summary}
      </PageIntro>
      {hasApplicationName && (
        <FormTextField
          {...VERBATIM_INPUT_PROPS}
          control={control}
          name="applicationName"
          label="Application name"
          rules={{
            ...getFieldRules('IntegrationInput', 'applicationName'),
            required: FIELD_MESSAGES.required,
          }}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('apiKey')}
        />
      )}
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="apiKey"
        label="API key"
        hint="Stored encrypted on the server, and never shown again."
        rules={getFieldRules('IntegrationInput', 'apiKey')}
        secureTextEntry
        enterKeyHint="go"
        onSubmitEditing={request.submit}
      />
      <KeyHelpCard steps={keySteps} />
    </Page>
  );
}
