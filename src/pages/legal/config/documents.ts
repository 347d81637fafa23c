export type LegalDocument = {
  title: string;
  summary: string;
  sections: { heading: string; text: string }[];
};

export const TERMS: LegalDocument = {
  title: 'Terms of Use',
  summary: 'Saltbush helps you plan. Out there, the decisions are yours.',
  sections: [
    {
      heading: 'Check before you go',
      text: 'Routes, drive times, fuel stops, weather and warnings are estimates from public and community data, and can be wrong or out of date. Saltbush doesn’t know today’s closures, floods or fires. Check with road authorities, parks and the roadhouses you rely on, get any permits you need, and obey signs over anything the app says.',
    },
    {
      heading: 'Not for emergencies',
      text: 'Saltbush can’t call for help or tell anyone where you are. In remote country, carry a distress beacon or satellite phone, spare water and fuel, and leave your plan with someone. In an emergency, call 000.',
    },
    {
      heading: 'Your account',
      text: 'Anyone who can open your email, Apple or Google account can sign in as you, so keep them secure. You can delete your account in Settings at any time.',
    },
    {
      heading: 'Subscriptions',
      text: 'Subscribing is optional. Basic and Premium are billed by the App Store or Google Play at the price shown when you subscribe. A free trial turns into a paid subscription, and each period renews, unless you cancel in the store at least 24 hours before it ends. The store handles refunds. Deleting the app or your account doesn’t cancel a subscription.',
    },
    {
      heading: 'When a plan ends',
      text: 'If your plan ends, or we can’t check it for 3 days, paid features pause. The trips on your phone stay there for you to read and edit.',
    },
    {
      heading: 'What you post',
      text: 'Your reviews, comments, photos, spots and shared trips stay yours. By posting, you let us show them in Saltbush, and let other travellers copy a trip you share. Only post what you have the right to share.',
    },
    {
      heading: 'What isn’t allowed',
      text: 'We don’t tolerate abuse, hate, threats, sexual content, spam, other people’s personal details or anything unlawful. Don’t post invented places, or spots on private land, closed tracks or culturally restricted sites. You can report any post and block any traveller. We remove content that breaks these rules, and may close the account behind it.',
    },
    {
      heading: 'Your rights',
      text: 'Nothing here limits your rights under the Australian Consumer Law. Beyond those rights, we can’t promise that Saltbush will always be available or accurate.',
    },
  ],
};

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy Policy',
  summary:
    'No ads and no tracking. We keep what it takes to run your account, and we don’t sell it.',
  sections: [
    {
      heading: 'What we keep',
      text: 'When you sign in: your email address or the identifier from Apple or Google, your display name, your saved trips, and what you post, report or block. When you subscribe: the store’s record of your purchase. We never see your card details.',
    },
    {
      heading: 'What others see',
      text: 'Your display name appears with what you post. Your email address never does. A trip is private until you share it, and even then its dates, notes and dropped pins stay private unless you include them. We strip location details from the photos you upload.',
    },
    {
      heading: 'Your location',
      text: 'If you allow it, we use your location to centre the map or drop a pin, only when you ask. We don’t follow your movements. The stops of a trip, your searches and the part of the map you’re viewing go to our server so that it can answer, even when you aren’t signed in.',
    },
    {
      heading: 'The guide and your voice',
      text: 'What you ask the guide goes to our own servers to be answered. The chat history stays on your phone. Speech is turned into text on your phone where it can be; otherwise the recording goes to our server for that alone.',
    },
    {
      heading: 'Who else is involved',
      text: 'Your phone gets weather straight from Open-Meteo, which sees your IP address and the coordinates of the place. Our mail provider delivers sign-in links. Apple and Google handle their own sign-in and all payments. Our server sees your IP address, and uses it to limit abuse.',
    },
    {
      heading: 'Deleting your data',
      text: 'Delete account, in Settings, removes your details, trips, reviews, comments and photos. An approved spot stays on the map, with no link to you. Write to us to see or correct what we hold, or to make a complaint.',
    },
  ],
};
