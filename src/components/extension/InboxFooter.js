import { useDiscardCalls } from '../../hooks/useDiscardCalls';
import { SelectionFooter } from '../callList/SelectionFooter';
import { Button } from '../common/Button';

/** Assigns or discards the selected calls. Outside a selection, it assigns all of `calls`. */
export function InboxFooter({ calls, selection }) {
  const discardCalls = useDiscardCalls();
  const { isSelecting, selectedCalls, stopSelecting } = selection;

  async function handleDiscard() {
    if (await discardCalls(selectedCalls)) stopSelecting();
  }

  return (
    <>
      <SelectionFooter
        selection={isSelecting ? selection : { ...selection, selectedCalls: calls }}
        sessionId={null}
      />
      {isSelecting && (
        <Button
          label="Discard"
          icon="trash-outline"
          variant="plainDanger"
          isCompact
          isDisabled={selectedCalls.length === 0}
          onPress={handleDiscard}
        />
      )}
    </>
  );
}
