import type {LegalTexts} from './LegalPage';

export const ENGLISH_TEXTS: LegalTexts = {
  appLinkLabel: 'Open Finalka',
  pages: {
    rules: {
      title: 'Rules',
      sections: [
        {
          heading: 'Rating only',
          paragraphs: [
            'Finalka is the schedule, registration and rating of sports poker tournaments in clubs. You must be 18 or older to use it.',
            'Tournaments are played for rating points only. The app has no bets, prizes, currency or purchases, and points cannot be exchanged for anything. The buy-in is shown for information and is paid at the club.',
            'Clubs hold the tournaments. Apple and Google neither organise nor sponsor them.',
          ],
        },
        {
          heading: 'Points',
          paragraphs: [
            'A tournament gives 100 × (N − place + 1) / N points, rounded, where N is the number of checked-in players. A win adds 20 points and the final table 10. With fewer than six players, no points are given.',
            'Equal points are ranked by more wins, then fewer tournaments played, then the older account. One person may have only one account.',
          ],
        },
        {
          heading: 'Chats and reviews',
          paragraphs: [
            "Insults, threats, obscenity, spam, other people's personal data and offers to play for money are forbidden.",
            'You can report a message or a review and block its author. Moderators hide violations and can ban a person from posting.',
          ],
        },
        {
          heading: 'Contact',
          paragraphs: [
            'The service is operated by {operatorName}. Questions and complaints: {operatorContact}.',
          ],
        },
      ],
    },
    privacy: {
      title: 'Privacy policy',
      sections: [
        {
          heading: 'Operator',
          paragraphs: [
            'Your data is processed by {operatorName}. For any question about it, a copy or a correction: {operatorContact}.',
          ],
        },
        {
          heading: 'What is stored, and why',
          paragraphs: [
            'Your phone number or e-mail is used for sign-in and for urgent alerts about your tournaments. Your network address is kept briefly to protect sign-in from guessing.',
            'Your name, city, photo, registrations and results are used to run tournaments and the rating. Your reviews, messages, reports, blocks, favourite clubs, settings and device identifiers for alerts are stored too.',
          ],
        },
        {
          heading: 'What others see',
          paragraphs: [
            "Other users see your name, city, photo, tournament entries, results, achievements, reviews and messages. A club's TV board can show your name and seat. Neither players nor clubs see your phone number or e-mail.",
          ],
        },
        {
          heading: 'Location and maps',
          paragraphs: [
            'Distances to clubs are computed on your device; your position is not sent to the server. When you open the map, its provider (Google, on a phone) receives your network address and the area in view.',
            "To deliver mail and SMS, your address or number is passed to the operator's mail and SMS providers. The service has no advertising.",
          ],
        },
        {
          heading: 'Retention',
          paragraphs: [
            'Data is kept until you delete your account. After that, only anonymous tournament results remain.',
          ],
        },
      ],
    },
    consent: {
      title: 'Consent to the processing of personal data',
      sections: [
        {
          heading: 'To whom, and for what',
          paragraphs: [
            'I allow the operator ({operatorName}, {operatorContact}) to collect, record, store, update, use, anonymise and delete my phone number, e-mail, name, city, photo, tournament entries, reviews and messages.',
            'The purposes are sign-in to Finalka, tournament registration, alerts, the rating and conversation in clubs.',
          ],
        },
        {
          heading: 'What will be visible',
          paragraphs: [
            'I allow my name, city, photo, results, reviews and messages to be shown to clubs and other users.',
          ],
        },
        {
          heading: 'Term and withdrawal',
          paragraphs: [
            'This consent holds until I withdraw it, by deleting my account or by writing to the operator.',
          ],
        },
      ],
    },
    'account-deletion': {
      title: 'Account deletion',
      sections: [
        {
          heading: 'How to delete',
          paragraphs: [
            'Sign in to the app or at {publicUrl}, open Profile and choose Delete account. Deletion is immediate and cannot be undone.',
            'If you cannot sign in, write to the operator ({operatorName}): {operatorContact}.',
          ],
        },
        {
          heading: 'What is deleted',
          paragraphs: [
            'Your name, city, photo, phone number and e-mail, sessions, devices, alerts, reviews, favourite clubs and message texts. Your seats in future tournaments are freed.',
          ],
        },
        {
          heading: 'What remains',
          paragraphs: [
            'Results of played tournaments stay under the name "Deleted player", so that nobody else\'s points or rank change.',
          ],
        },
      ],
    },
  },
};
