export type LegalDocumentName = 'terms' | 'privacy';

interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

const TERMS: LegalDocument = {
  title: 'Terms of use',
  summary: 'These terms apply when you create a Longeron account or buy Premium.',
  sections: [
    {
      heading: 'An independent study aid',
      paragraphs: [
        'Longeron is not affiliated with the FAA or any government, and it is not the real test. Scores and forecasts are estimates and don’t promise a pass.',
        'The questions, explanations, assistant answers, recommendations and news summaries are produced with AI and may contain errors. Check them against official sources. Never use them as maintenance data for work on an aircraft.',
        'The experience log and the certification checklist are your own records. The FAA decides whether you qualify for a certificate.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'An account is for one person. Keep your password and passkeys to yourself. What you write stays yours, and we store it to run the app for you.',
        'The free plan limits sessions, diagnostics, assistant messages, projects and exports. Premium removes the first two limits and raises the others. Settings shows your limits and when they reset.',
      ],
    },
    {
      heading: 'Premium and renewal',
      paragraphs: [
        'Premium is a monthly or annual subscription sold by the App Store or Google Play. The store shows the price before you confirm, and charges your store account.',
        'It renews automatically until you cancel in the store. Cancel at least 24 hours before the period ends to avoid the next charge. You keep Premium until the end of the period you paid for.',
        'A subscription belongs to the Longeron account that bought it, and works on every phone where you sign in to that account.',
      ],
    },
    {
      heading: 'Free trial',
      paragraphs: [
        'New subscribers may be offered one free trial of the monthly plan. It becomes a paid subscription unless you cancel at least 24 hours before it ends.',
      ],
    },
    {
      heading: 'When Premium ends',
      paragraphs: [
        'The store handles refunds, and a refunded subscription may end early. You then return to the free plan and keep your progress, log and projects.',
        'Deleting the app or your account doesn’t cancel a subscription. Cancel it in the store.',
      ],
    },
  ],
};

const PRIVACY: LegalDocument = {
  title: 'Privacy policy',
  summary: 'Longeron has no ads, no analytics and no tracking. Your data is used to coach you.',
  sections: [
    {
      heading: 'What our server stores',
      paragraphs: [
        'Your account: e-mail address, time zone, your name if you give it, a hash of your password, the public keys of your passkeys, and when you signed in and last studied.',
        'Your work: answers, scores, saved questions, exam dates, test results, goals, certification checklist, experience log, assistant conversations and counts toward your plan’s limits.',
        'Your subscription: the store, its purchase identifier, the plan and its dates. We never see your card or your store password.',
        'The server also logs requests to find faults, and uses your IP address to limit repeated sign-up and sign-in attempts.',
      ],
    },
    {
      heading: 'What your phone stores',
      paragraphs: [
        'Your sign-in is kept in the phone’s secure storage. Questions, progress and unsent changes are saved so that you can study offline. Reminders are scheduled on the phone. Signing out removes your data from it.',
      ],
    },
    {
      heading: 'Who else receives data',
      paragraphs: [
        'When you subscribe, Apple or Google receives a random account identifier that ties the purchase to your account.',
        'When you reset your password, a mail server delivers the code to your address.',
        'If our server is set up with a language model, that model receives your assistant conversations and, for recommendations, your study figures, schedule and any note you add.',
        'Source links open their publishers’ websites. An export goes only where you share it.',
      ],
    },
    {
      heading: 'Export and deletion',
      paragraphs: [
        'You can export your experience log as CSV or PDF from the Log tab.',
        'We keep your data until you delete your account in Settings. That removes all of your records from our database at once, and can’t be undone.',
      ],
    },
  ],
};

export const LEGAL_DOCUMENTS: Record<LegalDocumentName, LegalDocument> = {
  terms: TERMS,
  privacy: PRIVACY,
};
