import type { Wording } from './wording';

export const es: Wording = {
  signIn: (code, minutes) => ({
    subject: `${code} es tu código de acceso a Tidyfinch`,
    heading: 'Tu código de acceso',
    body: `Escribe este código en Tidyfinch, en el dispositivo donde lo pediste. Sirve una sola vez, durante ${minutes} minutos.`,
    code,
    footnote: 'Si no lo has pedido, puedes ignorar este correo. No compartas el código.',
  }),
  pinReset: (code, minutes) => ({
    subject: 'Restablece tu PIN parental de Tidyfinch',
    heading: 'Elige un PIN nuevo',
    body: `Escribe este código en Tidyfinch para elegir un nuevo PIN parental. Sirve una sola vez, durante ${minutes} minutos.`,
    code,
    footnote:
      'Si no has sido tú, alguien lo ha pedido desde un dispositivo de tu familia. No compartas el código y tu PIN seguirá igual.',
  }),
  transfer: (code, hours) => ({
    subject: 'Tu código de transferencia de Tidyfinch',
    heading: 'Cambia a un teléfono nuevo',
    body: `En el teléfono nuevo, elige «Usar código de transferencia», inicia sesión y escribe este código. Sirve una sola vez, durante ${hours} horas.`,
    code,
    footnote:
      'Quien lo escriba pasará a gestionar tu familia y se cerrará la sesión en los demás dispositivos. Crear un código nuevo anula este.',
  }),
  invitation: ({ familyName, invitedBy }) => ({
    subject: 'Te han invitado a una familia en Tidyfinch',
    heading: 'Únete a tu familia',
    body: `${invitedBy} te ha invitado a unirte a «${familyName}» como madre o padre. Abre Tidyfinch, inicia sesión con esta dirección y acepta la invitación.`,
    footnote: 'Si no conoces a esta persona, puedes ignorar este correo.',
  }),
  waiting: (count) => {
    const heading = count === 1 ? 'Hay 1 cosa pendiente' : `Hay ${count} cosas pendientes`;
    return {
      subject: `${heading} en Tidyfinch`,
      heading,
      body: 'Abre Pendientes en Tidyfinch para echar un vistazo y añadir un elogio.',
      footnote:
        'Recibes como máximo uno de estos correos por hora. Desactívalos en los ajustes de notificaciones de la aplicación.',
    };
  },
};
