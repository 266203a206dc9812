export const legal = {
  contact: 'Contact',
  terms: {
    title: 'Terms of use',
    sections: {
      eligibility: {
        heading: 'Who can use Linden',
        text: 'An account is for one adult. Children, pets and relatives who have died have profiles that a member looks after.',
      },
      ownership: {
        heading: 'What you share stays yours',
        text: 'You allow us to store it and to show it to the people you chose, and for nothing else. Share only what you have the right to share.',
      },
      conduct: {
        heading: 'Be decent',
        text: 'Abuse, harassment and unlawful content are not tolerated. You can block a member, and report content to your family’s admins, who can remove it or its author. We may close an account that breaks this rule.',
      },
      premium: {
        heading: 'Premium',
        text: 'Premium is a subscription sold by your app store. It renews until you cancel it there. When it ends, your vault stays readable and your time capsules still open.',
      },
      keepsakes: {
        heading: 'Keepsakes',
        text: 'Keepsakes are printed to order. You can cancel an order until you pay for it. If one arrives damaged, write to us.',
      },
      leaving: { heading: 'Leaving', text: 'You can download your archive and delete your account at any time.' },
    },
  },
  privacy: {
    title: 'Privacy policy',
    sections: {
      data: {
        heading: 'What we keep',
        text: 'Your email address, a hash of your password, your time zone, the names of your signed-in devices, and what you add to Linden. For a keepsake, also the delivery address.',
      },
      audience: {
        heading: 'Who sees it',
        text: 'Only the relatives you choose. There are no ads and no tracking, and nothing is sold. Location is removed from photos and videos that you share.',
      },
      encryption: {
        heading: 'Encryption',
        text: 'Everything travels over HTTPS. Vault files and archives are also stored encrypted, with a key that the server holds. Linden is not end-to-end encrypted.',
      },
      processors: {
        heading: 'Who helps us',
        text: 'A mail provider delivers our emails. Your app store handles Premium. Stripe takes keepsake payments, so we never see your card number. Firebase Crashlytics receives crash reports, which hold no family content.',
      },
      assistant: {
        heading: 'Wren',
        text: 'Wren is built into Linden and answers from your family’s own data. It uses no language model and no outside service.',
      },
      choices: {
        heading: 'Your choices',
        text: 'Settings has your archive and account deletion. Deleting removes what you wrote and uploaded; your name stays in the family tree. Backups keep a copy for a limited time, 14 days unless your server’s operator chose otherwise.',
      },
    },
  },
  childSafety: {
    title: 'Child safety standards',
    sections: {
      prohibition: {
        heading: 'What is never allowed',
        text: 'Linden forbids child sexual abuse and exploitation in any form. That includes sexual images of a child, real or made up, sexual remarks about a child, grooming, sextortion and trafficking.',
      },
      children: {
        heading: 'Children on Linden',
        text: 'Only adults have accounts, and a family can be joined only by invitation. A child has a profile that their guardians look after. Nobody can message a child, and strangers cannot search for one.',
      },
      reporting: {
        heading: 'Tell us',
        text: 'Write to us at the address below, or choose “About Linden” in the app’s settings. Your family is not told. Say where you saw it, and never send us a copy. You can also choose “Report to the admins” on the item, which tells your family’s admins but not us.',
      },
      response: {
        heading: 'What we do',
        text: 'When we learn of child sexual abuse material, we remove it, close the account that shared it, keep the evidence that the law requires, and report it to the authorities, such as the National Center for Missing & Exploited Children.',
      },
      emergency: {
        heading: 'If a child is in danger',
        text: 'Call your local emergency number or the police first.',
      },
    },
  },
} as const;
