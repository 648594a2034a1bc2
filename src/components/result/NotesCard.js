import { useState } from 'react';
import limits from '../../api/generated/limits.json';
import { useStableSelection } from '../../hooks/useStableSelection';
import { useResultStyles } from '../../styles/resultStyles';
import { Card } from '../common/Card';
import { PlainInput } from '../common/PlainInput';

/** With `isExpanded`, the card has larger text and fills the rest of the page. */
export function NotesCard({ title = 'Notes', accessory, value, isExpanded, onChange }) {
  const styles = useResultStyles();
  const [isFocused, setIsFocused] = useState(false);
  const selectionProps = useStableSelection({ value, isFocused, onChange });
  return (
    <Card
      title={title}
      accessory={accessory}
      style={[isExpanded && styles.expandedCard, isFocused && styles.focusedCard]}
    >
      <PlainInput
        aria-label="Notes"
        placeholder="Anything to remember for next time"
        multiline
        maxLength={limits.maxNotesLength}
        value={value}
        {...selectionProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.notesInput, isExpanded && styles.largeNotesInput]}
      />
    </Card>
  );
}
