export const barLegal = {
  titles: {
    About: 'About Mokkiri',
    Privacy: 'Privacy policy',
    Terms: 'Terms of use',
    Licences: 'Open-source licences',
  },
  version: 'Version {{version}}',
  meaning:
    'A mokkiri is a glass of sake poured until it brims over into its cedar box: a bar’s way of saying welcome.',
  ageWarning: {
    title: 'Drinking under the age of 20 is prohibited by law.',
    advice:
      'Never drink and drive or cycle. Drinking while pregnant or breastfeeding can harm your baby. Take your time, with water on the side.',
  },
  bar: {
    title: 'Contact',
    name: 'Bar',
    address: 'Address',
    contact: 'Enquiries',
    askStaff: 'For any question about the app or your data, please ask the bar’s staff.',
  },
  deleteData: 'Delete my data',
  licencesLead: 'Mokkiri is built with these open-source works. Our thanks to their authors.',
  privacy: {
    lead: 'The bar that runs this app is responsible for your data. It keeps what it needs to serve you and to keep your journal. It shows no advertising, does not track you across other apps and sells nothing about you.',
    sections: [
      {
        title: 'What we keep, and why',
        points: [
          'Your e-mail address or your passkey’s public key, to sign you in. Your fingerprint and face never leave your phone.',
          'Your date of birth, to confirm that you are 20 or over, and your display name and language.',
          'Your check-ins, seat, orders, notes to staff, payments and receipts with any addressee, to serve you and keep the bar’s accounts. The app never asks for a card number.',
          'The sakes you were served, scanned, recorded or imported, your ratings, reviews, private notes, want-to-try list, finished lessons, taste answers and badges, to keep your journal and suggest sakes.',
          'The kanpais and reports you send, your profile line, the reviewers you follow or block and the events you are coming to, to run the community.',
          'Your notification choices and an identifier for your phone, to tell you about your orders and, only if you turn it on, the bar’s news.',
        ],
      },
      {
        title: 'Who sees it',
        points: [
          'Other guests see your reviews, with your display name, stars and the date. Your name appears only from the next business day, so a review does not show that you are in the bar. They also see your profile line. They never see your seat, orders or history.',
          'Staff see your display name with your seat, orders and reviews, and whether it is your first visit. While you are at the bar they also see how often you have come and the last glasses that the bar served you, but never your ratings or private notes beside them. An admin can look up an account’s name and e-mail address to give it a staff role.',
          'The app shows your private notes, own entries, lists and whom you follow to nobody but you. Only staff see who is coming to an event.',
          'We give your data to no one else, except the providers below or where the law requires it.',
        ],
      },
      {
        title: 'Our providers',
        points: [
          'Google Firebase handles sign-in and stores the data. Like any server, it receives your IP address.',
          'Sentry receives a report when the app fails: the error, the phone’s model and the versions of its system and the app, without your name or e-mail address. It also counts how often the app is opened, to measure how stable it is.',
          'On Android, Google’s ML Kit reads QR codes on the phone, and may send Google figures about its own performance.',
          'These providers may process data outside Japan, including in the United States. It is encrypted on its way to them.',
        ],
      },
      {
        title: 'On your phone',
        points: [
          'When you scan a bottle, the camera’s picture is neither saved nor sent.',
          'Your history, receipts and badges are stored on the phone so that you can read them offline.',
        ],
      },
      {
        title: 'Deleting and correcting your data',
        points: [
          'You can delete your data at any time in Settings. This removes your account, profile, passkeys, ratings, reviews, history, notes, lists, badges and notification identifiers, and the copy on the phone you use to do it. Your other phones erase theirs when the app is next opened online. It cannot be undone.',
          'You can first export your journal as a CSV file. A reported review that you take down is kept for staff until they have looked at it, unless you delete your account.',
          'Orders and receipts are kept for the bar’s accounts, without your name or any link to your account.',
          'Orders still in preparation are cancelled. Anything unpaid remains due at the counter.',
          'To see or correct what we hold, or to stop its use, contact the bar.',
        ],
      },
    ],
  },
  terms: {
    lead: 'These terms are between you and the bar that runs this app. By creating an account, you agree to them.',
    sections: [
      {
        title: 'Your account',
        points: [
          'You must be 20 or over and give your true date of birth, which cannot be changed later. Staff may ask for proof of age.',
          'Your account is for you alone. Keep your password and passkeys safe.',
        ],
      },
      {
        title: 'Ordering',
        points: [
          'You can order while you are at the bar and checked in. Do not give the passcode to anyone outside it.',
          'You can cancel an order while it is in preparation, but not once it is ready.',
          'The bar may refuse or cancel an order, for example when a sake has run out, or when it is for someone who is under 20, will be driving or has had enough.',
        ],
      },
      {
        title: 'Prices and payment',
        points: [
          'Menu prices are in yen and include consumption tax. Tax is worked out once per order, so a total can differ by a few yen from the sum of the menu prices. You see the total before you order, and any cover charge before you check in.',
          'Please pay for what you were served before you leave. A receipt is issued once an order is paid.',
          'Checking out or deleting your account does not cancel what you owe. For a refund, ask the staff.',
        ],
      },
      {
        title: 'Reviews',
        points: [
          'Your reviews remain yours. You allow the bar to show them in the app, with your display name, until you delete them.',
          'Abuse, harassment, discrimination, obscenity, advertising, other people’s personal details or work, and encouraging under-age or dangerous drinking are not tolerated.',
          'You can report a review or block its author. The bar may hide a review that breaks these rules and refuse service to its author.',
        ],
      },
      {
        title: 'Information about sake',
        points: [
          'Descriptions and flavour profiles are a guide, and some are estimates. If you have an allergy or a health concern, ask the staff before you order.',
        ],
      },
      {
        title: 'The service and these terms',
        points: [
          'Do not disrupt the app or use another person’s account.',
          'The app may sometimes be unavailable. You can then order from the staff.',
          'The bar will announce changes to these terms in the app before they take effect.',
          'Japanese law governs these terms. Nothing in them limits your rights as a consumer.',
        ],
      },
    ],
  },
};
