export const DEMO_PASSWORD = 'call-time-demo';

export const DEMO_LOGINS = [
  { role: 'owner', email: 'owner@example.com', displayName: 'Dana Whitmore' },
  { role: 'principal', email: 'principal@example.com', displayName: 'Elena Alvarez' },
  { role: 'staff', email: 'staff@example.com', displayName: 'Jordan Lee' },
];
