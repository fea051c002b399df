import type { Wording } from './wording';

export const fr: Wording = {
  signIn: (code, minutes) => ({
    subject: `${code} est votre code de connexion Tidyfinch`,
    heading: 'Votre code de connexion',
    body: `Saisissez ce code dans Tidyfinch, sur l’appareil où vous l’avez demandé. Il est valable une seule fois, pendant ${minutes} minutes.`,
    code,
    footnote: 'Si vous ne l’avez pas demandé, ignorez cet e-mail. Ne partagez pas ce code.',
  }),
  pinReset: (code, minutes) => ({
    subject: 'Réinitialisez votre code PIN parent Tidyfinch',
    heading: 'Choisissez un nouveau code PIN',
    body: `Saisissez ce code dans Tidyfinch pour choisir un nouveau code PIN parent. Il est valable une seule fois, pendant ${minutes} minutes.`,
    code,
    footnote:
      'Si ce n’était pas vous, quelqu’un l’a demandé sur un appareil de votre famille. Gardez ce code pour vous et votre code PIN restera le même.',
  }),
  transfer: (code, hours) => ({
    subject: 'Votre code de transfert Tidyfinch',
    heading: 'Passez à un nouveau téléphone',
    body: `Sur le nouveau téléphone, choisissez «\u00a0J’ai un code de transfert\u00a0», connectez-vous et saisissez ce code. Il est valable une seule fois, pendant ${hours} heures.`,
    code,
    footnote:
      'La personne qui le saisit reprend votre famille, et tous les autres appareils sont déconnectés. Créer un nouveau code annule celui-ci.',
  }),
  invitation: ({ familyName, invitedBy }) => ({
    subject: 'Une famille vous invite sur Tidyfinch',
    heading: 'Rejoignez votre famille',
    body: `${invitedBy} vous invite à rejoindre «\u00a0${familyName}\u00a0» en tant que parent. Ouvrez Tidyfinch, connectez-vous avec cette adresse et acceptez l’invitation.`,
    footnote: 'Si vous ne connaissez pas cette personne, ignorez cet e-mail.',
  }),
  waiting: (count) => {
    const heading = count === 1 ? '1 élément vous attend' : `${count} éléments vous attendent`;
    return {
      subject: `${heading} dans Tidyfinch`,
      heading,
      body: 'Ouvrez l’onglet À valider de Tidyfinch pour y jeter un œil et ajouter un compliment.',
      footnote:
        'Vous recevez au plus un de ces e-mails par heure. Désactivez-les dans les réglages de notification de l’application.',
    };
  },
};
