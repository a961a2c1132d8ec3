export const esNotificationTexts = {
  notificationText: {
    undecidedTeam: 'Por decidir',
    minute: '{{minute}}′',
    goalCount: '×{{goalCount}}',
    ownGoal: '{{name}} (en propia)',
    reminder: { title: 'Empieza pronto: {{homeName}} – {{awayName}}', body: 'Inicio: {{time}}' },
    rescheduled: { title: 'Cambio de horario: {{homeName}} – {{awayName}}', body: 'Inicio: {{time}}' },
    delayed: { title: 'Se retrasa: {{homeName}} – {{awayName}}', body: 'Nuevo inicio: {{time}}' },
    postponed: { title: 'Aplazado: {{homeName}} – {{awayName}}', body: 'Te avisaremos cuando tenga nueva fecha.' },
    matchesRescheduled: {
      title_one: '{{count}} partido cambia de hora',
      title_many: '{{count}} partidos cambian de hora',
      title_other: '{{count}} partidos cambian de hora',
      body: 'Mira en Partidos cuándo y dónde.',
    },
    matchesPostponed: {
      title_one: '{{count}} partido aplazado',
      title_many: '{{count}} partidos aplazados',
      title_other: '{{count}} partidos aplazados',
      body: 'Te avisaremos cuando haya nuevas fechas.',
    },
    goal: { title: '¡Gol! {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}}' },
    result: {
      title: 'Final: {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}}',
      shootoutTitle:
        'Final: {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}} ({{homeShootoutScore}}–{{awayShootoutScore}} pen.)',
    },
    forfeit: { title: 'Renuncia: {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}}' },
    noshow: { title: 'No presentado: {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}}' },
    accessRequested: {
      title: 'Alguien pide acceso',
      namedTitle: '{{requesterName}} pide acceso',
      body: 'Abre las solicitudes para responder.',
    },
    withdrawal: { title: '{{teamName}} se ha retirado', body: 'Sus partidos pendientes se dan por perdidos.' },
    accessApproved: {
      title: 'Ya estás dentro',
      body: 'Ya puedes seguir los partidos, los resultados y la clasificación.',
    },
    accessDenied: { title: 'Tu solicitud no se aprobó', body: 'Puedes volver a pedirlo en 24 horas.' },
    captaincyClaimed: {
      title: 'Alguien quiere ser capitán de {{teamName}}',
      body: 'Un organizador tiene que confirmarlo.',
    },
    captaincyConfirmed: {
      title: 'Llevas el brazalete de {{teamName}}',
      body: 'Invita a tus compañeros desde la página del equipo.',
    },
    announcement: { title: 'Comunicado' },
  },
};
