const NOTICES = {
  network_error: {
    tone: 'warning',
    title: 'No connection',
    text: "Can't reach your Pledgeline server. What you typed is kept, so try again in a moment.",
  },
  rate_limited: { tone: 'warning', title: 'Too many tries', text: 'Wait a few minutes, then try again.' },
  do_not_call: {
    tone: 'danger',
    title: 'Do not call',
    text: "This person asked not to be called, so they can't be added.",
  },
  no_phone: { tone: 'warning', title: 'No phone on this profile', text: 'Type a number to add this call.' },
  listed_in_inbox: {
    tone: 'accent',
    title: 'Already listed',
    text: 'This person is waiting in the Extension inbox.',
  },
  listed_in_session: {
    tone: 'accent',
    title: 'Already listed',
    text: 'This person has a call coming up in a session.',
  },
  listed_in_unassigned: {
    tone: 'accent',
    title: 'Already listed',
    text: 'This person is in your unassigned calls.',
  },
  crm_details: {
    tone: 'success',
    title: 'Found in NGP',
    text: 'Giving history and missing details come with the call.',
  },
  revoked: {
    tone: 'warning',
    title: 'This browser was disconnected',
    text: 'It was removed in the app, or your account changed. Pair it again to keep adding calls.',
  },
  permission_denied: {
    tone: 'warning',
    title: 'Pledgeline needs access to your server',
    text: 'Pair again, and choose Allow when the browser asks.',
  },
  server_unreachable: {
    tone: 'warning',
    title: "Can't reach that server",
    text: 'Check the address and your connection, then try again.',
  },
};
const DEFAULT_NOTICE = { tone: 'danger', title: 'Something went wrong', text: 'Try again in a moment.' };

const FIELD_MESSAGES = {
  serverUrl: 'Enter the https:// address that the app shows.',
  code: "That code isn't right, or has expired. Get a new one in the app.",
  firstName: 'Enter a first name.',
  lastName: 'Enter a last name.',
  phones: 'Enter a number with its area code.',
  email: 'Enter an address like name@example.com.',
  externalId: 'Check this ID, or clear it.',
  askCents: 'Enter $1 to $100,000.',
};

export const getNotice = (name) => NOTICES[name] ?? DEFAULT_NOTICE;

export function getFieldMessage(inputName, fieldCode) {
  return fieldCode === 'too_long' ? 'This is too long.' : FIELD_MESSAGES[inputName];
}
