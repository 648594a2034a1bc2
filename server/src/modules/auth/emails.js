import { joinParagraphs } from '../../utils/emailText.js';
import { CODE_LIFETIME_MIN } from './oneTimeCodes.js';

// Anyone can cause these emails to be sent to any address, so they contain no text from the request.

export function createSignUpEmail(code) {
  return {
    subject: `${code} is your Pledgeline confirmation code`,
    text: joinParagraphs(
      'Welcome to Pledgeline. Enter this code in the app to confirm your email:',
      code,
      `It works for ${CODE_LIFETIME_MIN} minutes. Please don't share it with anyone.`,
      "If you didn't sign up, you can ignore this email. No account is created without the code.",
    ),
  };
}

export function createPasswordResetEmail(code) {
  return {
    subject: `${code} is your Pledgeline password reset code`,
    text: joinParagraphs(
      'Enter this code in the Pledgeline app to choose a new password:',
      code,
      `It works for ${CODE_LIFETIME_MIN} minutes. Please don't share it with anyone, even your campaign's staff.`,
      "If you didn't ask for it, you can ignore this email. Your password stays the same.",
    ),
  };
}

export function createExistingAccountEmail() {
  return {
    subject: 'You already have a Pledgeline account',
    text: joinParagraphs(
      'Someone just tried to create a Pledgeline account with this email, but you already have one.',
      "If that was you, go back to the app and sign in. If you've forgotten your password, you can reset it from the sign-in screen.",
      "If it wasn't you, you can ignore this email. Your account hasn't changed.",
    ),
  };
}
