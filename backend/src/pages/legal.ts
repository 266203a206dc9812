import { html } from './html.js';
import type { PageContent } from './layout.js';

function createDocumentPage(
  title: string,
  sections: [heading: string, text: string][],
  supportEmail: string,
): PageContent {
  return {
    title,
    body: html`<article class="card">
      <h1>${title}</h1>
      ${sections.map(
        ([heading, text]) =>
          html`<h2>${heading}</h2>
            <p>${text}</p>`,
      )}
      <h2>Contact</h2>
      <p><a href="mailto:${supportEmail}">${supportEmail}</a></p>
    </article>`,
  };
}

export function createTermsPage(supportEmail: string): PageContent {
  return createDocumentPage(
    'Terms of use',
    [
      [
        'Who can use Linden',
        'An account is for one adult. Children, pets and relatives who have died have profiles that a member looks after.',
      ],
      [
        'What you share stays yours',
        'You allow us to store it and to show it to the people you chose, and for nothing else. Share only what you have the right to share.',
      ],
      [
        'Be decent',
        'Abuse, harassment and unlawful content are not tolerated. You can block a member, and report content to your family’s admins, who can remove it or its author. We may close an account that breaks this rule.',
      ],
      [
        'Premium',
        'Premium is a subscription sold by your app store. It renews until you cancel it there. When it ends, your vault stays readable and your time capsules still open.',
      ],
      [
        'Keepsakes',
        'Keepsakes are printed to order. You can cancel an order until you pay for it. If one arrives damaged, write to us.',
      ],
      ['Leaving', 'You can download your archive and delete your account at any time.'],
    ],
    supportEmail,
  );
}

export function createPrivacyPage(supportEmail: string): PageContent {
  return createDocumentPage(
    'Privacy policy',
    [
      [
        'What we keep',
        'Your email address, a hash of your password, your time zone, the names of your signed-in devices, and what you add to Linden. For a keepsake, also the delivery address.',
      ],
      [
        'Who sees it',
        'Only the relatives you choose. There are no ads and no tracking, and nothing is sold. Location is removed from photos and videos that you share.',
      ],
      [
        'Encryption',
        'Everything travels over HTTPS. Vault files and archives are also stored encrypted, with a key that the server holds. Linden is not end-to-end encrypted.',
      ],
      [
        'Who helps us',
        'A mail provider delivers our emails. Your app store handles Premium. Stripe takes keepsake payments, so we never see your card number. Firebase Crashlytics receives crash reports, which hold no family content.',
      ],
      [
        'Wren',
        'Wren is built into Linden and answers from your family’s own data. It uses no language model and no outside service.',
      ],
      [
        'Your choices',
        'Settings has your archive and account deletion. Deleting removes what you wrote and uploaded; your name stays in the family tree. Backups keep a copy for a limited time, 14 days unless your server’s operator chose otherwise.',
      ],
    ],
    supportEmail,
  );
}
