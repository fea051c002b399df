import type { Wording } from './wording';

export const nl: Wording = {
  signIn: (code, minutes) => ({
    subject: `${code} is je inlogcode voor Tidyfinch`,
    heading: 'Je inlogcode',
    body: `Vul deze code in Tidyfinch in, op het apparaat waarop je hem hebt aangevraagd. Hij werkt één keer en is ${minutes} minuten geldig.`,
    code,
    footnote: 'Heb je hem niet aangevraagd? Dan kun je deze e-mail negeren. Deel de code met niemand.',
  }),
  pinReset: (code, minutes) => ({
    subject: 'Stel je ouderpincode voor Tidyfinch opnieuw in',
    heading: 'Kies een nieuwe pincode',
    body: `Vul deze code in Tidyfinch in om een nieuwe ouderpincode te kiezen. Hij werkt één keer en is ${minutes} minuten geldig.`,
    code,
    footnote:
      'Was jij dit niet? Dan heeft iemand hem aangevraagd op een apparaat van je gezin. Houd de code voor jezelf, dan blijft je pincode hetzelfde.',
  }),
  transfer: (code, hours) => ({
    subject: 'Je overdrachtscode voor Tidyfinch',
    heading: 'Stap over op een nieuwe telefoon',
    body: `Kies op de nieuwe telefoon ‘Overdrachtscode gebruiken’, log in en vul deze code in. Hij werkt één keer en is ${hours} uur geldig.`,
    code,
    footnote:
      'Wie hem invult, neemt je gezin over, en alle andere apparaten worden uitgelogd. Met een nieuwe code vervalt deze.',
  }),
  invitation: ({ familyName, invitedBy }) => ({
    subject: 'Je bent uitgenodigd voor een gezin in Tidyfinch',
    heading: 'Doe mee met je gezin',
    body: `${invitedBy} nodigt je uit als ouder in ‘${familyName}’. Open Tidyfinch, log in met dit adres en accepteer de uitnodiging.`,
    footnote: 'Ken je de afzender niet? Dan kun je deze e-mail negeren.',
  }),
  waiting: (count) => {
    const heading = count === 1 ? 'Er wacht 1 ding op je' : `Er wachten ${count} dingen op je`;
    return {
      subject: `${heading} in Tidyfinch`,
      heading,
      body: 'Open Nakijken in Tidyfinch en geef er meteen een compliment bij.',
      footnote:
        'Je krijgt hoogstens één zo’n e-mail per uur. Zet ze uit bij de meldingsinstellingen van de app.',
    };
  },
};
