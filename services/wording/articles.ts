export interface Article {
  title: string;
  sections: { heading: string; text: string }[];
}

export const PRIVACY_ARTICLE: Article = {
  title: 'Privacy',
  sections: [
    {
      heading: 'Your data stays with you',
      text: 'Water bodies, tests, drains and settings are kept on this device, and in its backups if you make them. There is no account, no advertising and no tracking.',
    },
    {
      heading: 'AI advice asks first',
      text: 'With Pro, and only after you agree, Evenwater sends test dates and readings, how the water looks, which steps were done, and your water body’s type and sanitizer to our server. The server passes them to an AI provider to write the advice. Names and discarded tests are never sent. Turn AI off to send nothing.',
    },
    {
      heading: 'What our server keeps',
      text: 'It checks your proof of purchase with Apple or Google, and counts requests for a day under a scrambled form of that purchase. It does not store or log your readings, your network address or the proof.',
    },
    {
      heading: 'Voice and shortcuts',
      text: 'Your device’s assistant and search can see the names of your water bodies, and the replies that you ask them for.',
    },
    {
      heading: 'Deleting',
      text: 'Delete all data, in Settings, removes everything that Evenwater keeps on this device.',
    },
  ],
};

export const SAFETY_ARTICLE: Article = {
  title: 'Safe handling',
  sections: [
    {
      heading: 'Never mix products',
      text: 'Acid with chlorine or bromine makes poison gas, and two kinds of chlorine can catch fire. Add one product at a time, each with its own clean, dry scoop.',
    },
    {
      heading: 'Product into water',
      text: 'Never pour water onto a product. Keep the water moving and everyone out of it while you dose, and keep to the waits.',
    },
    {
      heading: 'Protect yourself',
      text: 'Wear gloves and eye protection. Open containers in fresh air, away from your face, and stand upwind.',
    },
    {
      heading: 'Check the label',
      text: 'Doses assume the ingredient and strength that each step names. If yours differs, open the step and tap Use another product. Where a label or your manual is stricter, follow it.',
    },
    {
      heading: 'Store them apart',
      text: 'Keep products closed in their own containers, cool, dry and locked away from children and pets. Keep acid away from chlorine, and never put liquids above powders.',
    },
    {
      heading: 'If something goes wrong',
      text: 'Rinse skin or eyes with plenty of water for 15 minutes. Get to fresh air after breathing fumes. If anyone swallows a product or has trouble breathing, call your emergency number. In the US, Poison Control is 1-800-222-1222.',
    },
  ],
};
