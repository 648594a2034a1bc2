import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useTextStyles } from '../../styles/textStyles';
import { FIELD_MESSAGES } from '../../utils/errorMessages';
import { validateText } from '../../utils/forms';
import {
  fillMergeFields,
  isMergeField,
  listMergeFields,
  measureText,
  MERGE_FIELDS,
} from '../../utils/textComposition';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';
import { TextMeter } from './TextMeter';

const EXAMPLE_VALUES = {
  first_name: 'Alex',
  ask: '$1,000',
  pledge: '$500',
  principal_name: 'Sam Rivera',
  donate_link: 'https://example.com/give',
};

/** The `body` field of a template form, with buttons that insert merge fields, and an example. */
export function TemplateBodyField({ control }) {
  const styles = useTextStyles();
  const { donationUrl } = useCampaign();
  const mergeValues = { ...EXAMPLE_VALUES, ...(donationUrl && { donate_link: donationUrl }) };
  const [selection, setSelection] = useState(null);

  function validate(text) {
    if (!listMergeFields(text).every(isMergeField)) return FIELD_MESSAGES.unknown_merge_field;
    return (
      validateText('TextTemplateInput', 'body', text) ??
      measureText(text, { mergeValues }).problem ??
      undefined
    );
  }

  const {
    field: { ref, value: body, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'body', rules: { validate } });

  function insertField(name) {
    const { start, end } = selection ?? { start: body.length, end: body.length };
    const textBeforeCursor = `${body.slice(0, start)}{${name}}`;
    onChange(textBeforeCursor + body.slice(end));
    setSelection({ start: textBeforeCursor.length, end: textBeforeCursor.length });
  }

  return (
    <>
      <TextField
        ref={ref}
        label="Message"
        multiline
        value={body}
        error={error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
        onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
      />
      <View style={styles.fieldChips}>
        {MERGE_FIELDS.map(({ name, label }) => (
          <Chip key={name} role="button" label={`+ ${label}`} onPress={() => insertField(name)} />
        ))}
      </View>
      {!donationUrl && body.includes('{donate_link}') && (
        <Notice
          tone="warning"
          message="The campaign has no donation link yet. Its owner can add one under Campaign details."
        />
      )}
      {body.trim() !== '' && (
        <Card title="Example">
          <View style={styles.preview}>
            <AppText>{fillMergeFields(body, mergeValues)}</AppText>
          </View>
          <TextMeter body={body} measurement={measureText(body, { mergeValues })} onChange={onChange} />
        </Card>
      )}
    </>
  );
}
