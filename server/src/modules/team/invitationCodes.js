import { randomInt } from 'node:crypto';
import { hashText } from '../../utils/tokens.js';

export const INVITATION_LIFETIME_DAYS = 7;

/** Has no 0, 1, I, L or O, which are easy to confuse. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;

function generateGroup() {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** Returns a code such as `7KQM-X2FD-9RTB`. At 59 bits it can be stored as a fast hash and looked up by it. */
export function generateInvitationCode() {
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

/** Ignores the case and the separators of `code`. */
export function hashInvitationCode(code) {
  return hashText(code.toUpperCase().replace(/[^A-Z0-9]/g, ''));
}
