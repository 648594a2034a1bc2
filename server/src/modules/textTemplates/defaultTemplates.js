/** Each stays within GSM-7. A campaign with no donation link can still use the first two. */
export const DEFAULT_TEMPLATES = [
  {
    name: 'Thank you',
    purpose: 'thanks',
    body: '{first_name}, thank you so much for your support. Your {pledge} means a lot to our whole team. - {principal_name}',
  },
  {
    name: 'Missed you',
    purpose: 'missed_call',
    body: "Hi {first_name}, it's {principal_name}. Sorry I missed you. Is there a good time for a quick call?",
  },
  {
    name: 'Thanks with link',
    purpose: 'thanks',
    body: '{first_name}, thank you for pledging {pledge}! You can give here: {donate_link} - {principal_name}',
  },
  {
    name: 'Pledge reminder',
    purpose: 'general',
    body: "Hi {first_name}, it's {principal_name}. Thank you again for pledging {pledge}. Here is the link when you're ready: {donate_link}",
  },
  {
    name: 'The ask',
    purpose: 'general',
    body: "Hi {first_name}, it's {principal_name}. Could you help the campaign with {ask}? I'd love to tell you where the race stands.",
  },
];
