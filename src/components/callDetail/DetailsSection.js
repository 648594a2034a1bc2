import { PRIORITY_OPTIONS } from '../../utils/labels';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/ChipGroup';
import { ListGroup } from '../common/ListGroup';
import { SectionHeading } from '../common/SectionHeading';
import { ContactField } from './ContactField';
import { SavedBadge } from './SavedBadge';
import { TimeZoneRow } from './TimeZoneRow';

export function DetailsSection({ editor, firstNameRef }) {
  const { call, savedField, saveCallField } = editor;
  return (
    <>
      <SectionHeading title="Details" />
      <Card title="Priority" accessory={<SavedBadge isVisible={savedField === 'priority'} />}>
        <ChipGroup
          label="Priority"
          options={PRIORITY_OPTIONS}
          value={call.priority}
          onChange={(priority) => priority !== call.priority && saveCallField('priority', priority)}
        />
      </Card>
      <ListGroup>
        <ContactField ref={firstNameRef} editor={editor} name="firstName" label="First name" />
        <ContactField editor={editor} name="lastName" label="Last name" />
        <ContactField editor={editor} name="employer" label="Employer" placeholder="Add an employer" />
        <ContactField editor={editor} name="occupation" label="Occupation" placeholder="Add an occupation" />
        <ContactField editor={editor} name="city" label="City" placeholder="Add a city" />
        <ContactField editor={editor} name="state" label="State" placeholder="Add a state" />
        <TimeZoneRow editor={editor} />
      </ListGroup>
    </>
  );
}
