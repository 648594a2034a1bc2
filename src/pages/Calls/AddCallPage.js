import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { FormFooterStatus } from '../../components/common/FormFooterStatus';
import { Page } from '../../components/common/Page';
import { SectionHeading } from '../../components/common/SectionHeading';
import { CallContactFields } from '../../components/contacts/CallContactFields';
import { CallPlanFields } from '../../components/contacts/CallPlanFields';
import { DuplicatePhoneSheet } from '../../components/contacts/DuplicatePhoneSheet';
import { useCampaign } from '../../contexts/CampaignContext';
import { useAddCallForm } from '../../hooks/useAddCallForm';
import { useIsOnline } from '../../stores/connectionStore';
import { useLayoutStyles } from '../../styles/layoutStyles';

/** Route parameters: `{ sessionId?, contact?, search? }`. `search` prefills a new contact. */
export function AddCallPage({ route }) {
  const styles = useLayoutStyles();
  const { role } = useCampaign();
  const isOnline = useIsOnline();
  const { form, submit, isSaving, duplicate } = useAddCallForm(route.params ?? {});
  const { errors } = form.formState;
  const sessionId = useWatch({ control: form.control, name: 'sessionId' });

  const footer = (
    <>
      <FormFooterStatus error={errors.root} />
      <View style={styles.row}>
        {role !== 'staff' && !sessionId && (
          <Button
            label="Call now"
            icon="call"
            variant="secondary"
            isDisabled={!isOnline || isSaving}
            onPress={() => submit({ shouldStartCalling: true })}
          />
        )}
        <Button
          label="Add call"
          isDisabled={!isOnline}
          isLoading={isSaving}
          onPress={submit}
          style={styles.fill}
        />
      </View>
    </>
  );
  return (
    <Page title="Add a call" leading="close" footer={footer}>
      <CallContactFields form={form} />
      <SectionHeading title="The call" />
      <CallPlanFields control={form.control} />
      {duplicate && <DuplicatePhoneSheet duplicate={duplicate} />}
    </Page>
  );
}
