export const DEMO_PASSWORD = 'linden-demo';

export const DEMO_LOGINS = [
  { name: 'Emma', email: 'emma@example.com' },
  { name: 'Daniel', email: 'daniel@example.com' },
  { name: 'Helen', email: 'helen@example.com' },
  { name: 'Walter', email: 'walter@example.com' },
  { name: 'Claire', email: 'claire@example.com' },
  { name: 'Tom', email: 'tom@example.com' },
];
