/** The settings that the production entry cannot start without. */
export const PRODUCTION_ENVIRONMENT = {
  PUBLIC_URL: 'https://linden.example',
  SIGNING_SECRET: 'test-signing-secret-of-32-characters',
  MASTER_KEY: 'test-master-key-of-32-characters-or-more',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'hello@linden.example',
};
