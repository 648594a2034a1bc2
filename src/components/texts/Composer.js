import { ActivityIndicator, ScrollView, View } from 'react-native';
import limits from '../../api/generated/limits.json';
import { useTheme } from '../../contexts/ThemeContext';
import { useTextDraft } from '../../hooks/useTextDraft';
import { useTextTemplates } from '../../hooks/useTextTemplates';
import { useTextStyles } from '../../styles/textStyles';
import { describeError } from '../../utils/errorMessages';
import { measureText } from '../../utils/textComposition';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { PlainInput } from '../common/PlainInput';
import { Touchable } from '../common/Touchable';
import { TextMeter } from './TextMeter';

function TemplateChips({ draft }) {
  const styles = useTextStyles();
  const { data: templates = [] } = useTextTemplates();
  if (templates.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Templates"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.templateScroller}
      contentContainerStyle={styles.templateChips}
    >
      {templates.map((template) => (
        <Chip
          key={template.id}
          label={template.name}
          isSelected={template.id === draft.templateId}
          onPress={() => draft.applyTemplate(template)}
        />
      ))}
    </ScrollView>
  );
}

/** `actions` is the result of `useThreadActions`. While there is a `blockedReason`, the draft can only be edited. */
export function Composer({ thread, actions: { sendText, isSending, sendError }, blockedReason }) {
  const { colors } = useTheme();
  const styles = useTextStyles();
  const draft = useTextDraft(thread);
  const { id, body } = draft;
  const isEmpty = body.trim() === '';
  const measurement = measureText(body, thread);

  return (
    <>
      {thread.contact && <TemplateChips draft={draft} />}
      <View style={styles.inputRow}>
        <PlainInput
          multiline
          aria-label="Message"
          placeholder="Write a text"
          maxLength={limits.maxTextLength}
          value={body}
          onChangeText={(text) => draft.setBody(text)}
          style={[styles.input, !isEmpty && styles.filledInput]}
        />
        <Touchable
          aria-label="Send"
          aria-busy={isSending}
          disabled={isEmpty || isSending || Boolean(blockedReason ?? measurement.problem)}
          onPress={() => sendText({ id, body }, draft.clearSentDraft)}
          style={styles.sendButton}
        >
          {isSending ? (
            <ActivityIndicator color={colors.onPrimary} aria-hidden />
          ) : (
            <Icon name="arrow-up" size={22} color="onPrimary" />
          )}
        </Touchable>
      </View>
      {!isEmpty && (
        <TextMeter
          body={body}
          measurement={measurement}
          note={thread.optOutFooter && 'with the STOP line'}
          onChange={draft.setBody}
        />
      )}
      <FieldError message={measurement.problem ?? (sendError && describeError(sendError))} />
      {blockedReason && (
        <AppText variant="secondary" color="textSecondary">
          {blockedReason}
        </AppText>
      )}
    </>
  );
}
