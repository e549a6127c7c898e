import type { LegalDocument } from './LegalDocument';

export const CREDITS: LegalDocument = {
  title: 'Credits',
  summary: 'Midpath stands on other people’s work.',
  sections: [
    {
      heading: 'DBT',
      body: 'Dialectical behaviour therapy was developed by Marsha M. Linehan. Midpath’s explanations are its own, and it isn’t affiliated with or endorsed by her or her publishers.',
    },
    {
      heading: 'Assessments',
      body: 'The PHQ-9 and GAD-7 were developed by Robert L. Spitzer, Janet B. W. Williams, Kurt Kroenke and colleagues, with an educational grant from Pfizer Inc. The PCL-5 is by Weathers, Litz, Keane, Palmieri, Marx and Schnurr, of the US National Center for PTSD.',
    },
    {
      heading: 'Meditations',
      body: 'Each teacher’s recording shows its publisher, licence and source in the player.',
    },
    {
      heading: 'Type and icons',
      body: 'DM Sans and Instrument Serif are used under the SIL Open Font Licence. Ionicons, React Native and Expo are used under the MIT Licence.',
    },
  ],
};
