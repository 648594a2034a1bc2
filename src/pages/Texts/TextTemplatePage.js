import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { FormChipField } from '../../components/common/FormChipField';
import { FormTextField } from '../../components/common/FormTextField';
import { IconButton } from '../../components/common/IconButton';
import { Page } from '../../components/common/Page';
import { FormFooter } from '../../components/settings/FormFooter';
import { TemplateBodyField } from '../../components/texts/TemplateBodyField';
import { useSettingsForm } from '../../hooks/useSettingsForm';
import { useTemplateActions } from '../../hooks/useTextTemplates';
import { getFieldRules } from '../../utils/forms';
import { TEMPLATE_PURPOSE_OPTIONS } from '../../utils/texts';

/** Route parameters: `template`, which is omitted for a new one. */
export function TextTemplatePage({ route }) {
  const { id, name = '', body = '', purpose = 'general' } = route.params.template ?? {};
  const [templateId] = useState(() => id ?? randomUUID());
  const { saveTemplate, confirmDeletion } = useTemplateActions(templateId);
  const request = useSettingsForm({
    defaultValues: { name, body, purpose },
    sendValues: saveTemplate,
    successMessage: 'Template saved',
  });
  const { control } = request.form;

  return (
    <Page
      title={id ? 'Edit template' : 'New template'}
      actions={
        id && (
          <IconButton
            icon="trash-outline"
            label="Delete template"
            color="danger"
            onPress={() => confirmDeletion(name)}
          />
        )
      }
      footer={<FormFooter request={request} label="Save" />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        rules={getFieldRules('TextTemplateInput', 'name')}
        autoComplete="off"
      />
      <TemplateBodyField control={control} />
      <FormChipField
        control={control}
        name="purpose"
        label="When to offer it"
        options={TEMPLATE_PURPOSE_OPTIONS}
      />
    </Page>
  );
}
