import { useRef } from 'react';
import { useCallEditor } from '../../hooks/useCallEditor';
import { CallNotices } from './CallNotices';
import { DetailsSection } from './DetailsSection';
import { HistorySection } from './HistorySection';
import { NotesCards } from './NotesCards';
import { PhonesAndEmail } from './PhonesAndEmail';
import { RemovalActions } from './RemovalActions';
import { SummaryCard } from './SummaryCard';

/** The content of the Call detail page. `phone` is the number that Call dials, if there is one. */
export function CallDetails({ call, phone, onSelectPhone }) {
  const editor = useCallEditor(call);
  const firstNameRef = useRef(null);
  const { timeZones } = phone ?? call.contact.phones[0];
  return (
    <>
      <SummaryCard editor={editor} timeZones={timeZones} onEditName={() => firstNameRef.current.focus()} />
      <CallNotices call={call} />
      <NotesCards editor={editor} />
      <PhonesAndEmail editor={editor} selectedE164={phone?.e164} onSelect={onSelectPhone} />
      <HistorySection call={call} />
      <DetailsSection editor={editor} firstNameRef={firstNameRef} />
      <RemovalActions call={call} />
    </>
  );
}
