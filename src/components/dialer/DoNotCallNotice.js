import { Notice } from '../common/Notice';

export function DoNotCallNotice({ contact }) {
  return (
    <Notice
      tone="danger"
      icon="ban"
      title="Do not call"
      message={`${contact.firstName} is on the campaign's do-not-call list.`}
    />
  );
}
