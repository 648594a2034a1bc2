import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { hideToast } from '../../stores/feedbackStore';
import { useResultStyles } from '../../styles/resultStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Page } from '../common/Page';
import { TapGuard } from '../dialer/TapGuard';
import { SharedNotesCard } from '../notes/SharedNotesCard';
import { FollowUpTextCard } from '../texts/FollowUpTextCard';
import { FollowUpCard } from './FollowUpCard';
import { NotesCard } from './NotesCard';
import { OutcomePicker } from './OutcomePicker';
import { PledgeCard } from './PledgeCard';
import { ResultSummary } from './ResultSummary';

/** The page of a `useResultForm` form. A save action is `Button` props with `onSaved` instead of `onPress`. */
export function ResultForm({ form, title, notice, caption, saveAction, secondarySaveAction }) {
  const styles = useResultStyles();
  const scrollRef = useRef(null);
  const amountRef = useRef(null);
  const callbackRef = useRef(null);
  const { target, values, errors, setValues } = form;

  // The previous result's "Saved" must not appear on a form that is not saved yet.
  useEffect(() => hideToast(), []);

  function scrollToField(fieldName) {
    const scrollTo = (y) => scrollRef.current?.scrollTo({ y });
    const field = { amount: amountRef, callback: callbackRef }[fieldName]?.current;
    // `measure` reports the position within the parent, which is the scroll view's content.
    if (field) field.measure((x, y) => scrollTo(y));
    else scrollTo(0);
  }

  const save = ({ onSaved }) => form.submit({ onSaved, onInvalid: scrollToField });
  const footer = (
    <TapGuard>
      {secondarySaveAction && (
        <Button
          label={secondarySaveAction.label}
          variant="secondary"
          isCompact
          onPress={() => save(secondarySaveAction)}
        />
      )}
      {caption && (
        <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={styles.centeredText}>
          {caption}
        </AppText>
      )}
      <Button
        label={saveAction.label}
        trailingIcon={saveAction.trailingIcon}
        onPress={() => save(saveAction)}
      />
    </TapGuard>
  );

  return (
    <Page title={title} leading="close" scrollRef={scrollRef} footer={footer}>
      <ResultSummary target={target} openPledge={form.openPledge} />
      {notice}
      <OutcomePicker value={values.outcome} onChange={(outcome) => setValues({ outcome })} />
      <FieldError message={errors.outcome} />
      {values.outcome === 'pledged' && (
        <View ref={amountRef} collapsable={false}>
          <PledgeCard form={form} />
        </View>
      )}
      {values.outcome && (
        <View ref={callbackRef} collapsable={false}>
          <FollowUpCard form={form} />
        </View>
      )}
      {target.hasSharedNotes ? (
        <SharedNotesCard attemptId={target.attemptId} contactName={target.name} />
      ) : (
        <NotesCard value={values.notes} onChange={(notes) => setValues({ notes })} />
      )}
      {form.followUpText && <FollowUpTextCard followUp={form.followUpText} />}
    </Page>
  );
}
