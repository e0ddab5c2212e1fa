import { Platform } from 'react-native';

import { DISCLAIMER } from '@/domain/disclaimer';

export type LegalPageName = ReactNavigation.RootParamList['Legal']['page'];

/** Each part is a heading and its text. */
export const LEGAL_PAGES: Record<LegalPageName, { title: string; parts: Record<string, string> }> = {
  disclaimer: {
    title: 'Disclaimer',
    parts: {
      'Not advice': DISCLAIMER,
      'Check what matters':
        'Check required minimums and tax figures with your provider or tax office before you rely on them.',
    },
  },
  terms: {
    title: 'Terms of use',
    parts: {
      'Using Evendraw':
        'You may use Evendraw to keep your own records. It is provided as it is, and gives no financial, tax or investment advice. What you withdraw is your decision.',
      'Free and Pro':
        'Evendraw is free for two accounts and the current year. Evendraw Pro is sold by your phone’s app store, yearly, monthly or for a single payment. The store shows the price before you pay, and its rules cover refunds.',
      Subscriptions:
        'A subscription renews automatically, and a free trial becomes a paid subscription. To avoid the next charge, cancel in the store at least 24 hours before it is due. Manage subscription in Settings takes you there. Deleting the app or its data does not cancel it.',
      'If Pro ends':
        'Nothing is deleted. Extra accounts and other years are hidden until you have Pro again, and a backup still holds them.',
      'Your records':
        'They are kept only on your phone. If it is lost, or you remove the app, only a backup that you saved can bring them back.',
      'Your rights': 'Nothing here takes away the rights that the law gives you as a consumer.',
      ...(Platform.OS === 'ios' && {
        'Apple’s terms':
          'Apple’s standard Licensed Application End User License Agreement also applies. It is at apple.com/legal.',
      }),
    },
  },
  privacy: {
    title: 'Privacy policy',
    parts: {
      'Your records stay on your phone':
        'Evendraw has no sign-up, no server and no link to your bank. It shows no advertising and sends no usage data or crash reports.',
      'No cloud copy':
        'Your records are left out of your phone’s cloud backup. On Android, a direct transfer from your old phone to a new one may carry them across.',
      'Files you share':
        'A backup, report or tax export goes only where you send it. These files have no password, so anyone who has one can read it.',
      Purchases:
        'Your phone’s app store handles payment under its own privacy policy. Evendraw learns which plan you have, and never your name or card details.',
      'Reminders and the lock':
        'Reminders are made on your phone. They show the amount left unless the app lock is on. Your phone does the face scan itself and tells Evendraw only whether it passed.',
      'Deleting your records':
        'Delete all data in Settings removes them from this phone. Files that you saved or sent elsewhere stay where they are.',
    },
  },
};
