import { esNotificationTexts } from '@cupside/domain';

export const es = {
  ...esNotificationTexts,
  appName: 'Cupside',
  landingPage: {
    title: 'Te han invitado',
    message: 'Abre esta invitación en Cupside para unirte a tu equipo o seguir el torneo. No necesitas cuenta.',
    openApp: 'Abrir en Cupside',
    incompleteTitle: 'Este enlace está incompleto',
    incompleteMessage: 'Le falta una parte. Pide a tu organizador o capitán que te lo envíe otra vez.',
    installTitle: '¿Aún no tienes la app?',
    installMessage: 'Instala Cupside gratis y vuelve a tocar el enlace en tu chat.',
    appStore: 'Descargar para iPhone',
    playStore: 'Descargar para Android',
  },
  signInMail: {
    subject: '{{code}} es tu código de Cupside',
    heading: 'Aquí tienes tu código',
    instruction: 'Escríbelo en Cupside para entrar o terminar de registrarte.',
    validity_one: 'Sirve una sola vez, durante {{count}} minuto.',
    validity_many: 'Sirve una sola vez, durante {{count}} minutos.',
    validity_other: 'Sirve una sola vez, durante {{count}} minutos.',
    warning: '¿No lo has pedido? Ignora este correo. No compartas nunca el código, ni siquiera con un organizador.',
    tagline: 'Tu liga, en directo y cerca.',
  },
};
