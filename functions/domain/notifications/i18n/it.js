export const itNotificationTexts = {
  notificationText: {
    undecidedTeam: 'Da definire',
    minute: '{{minute}}′',
    goalCount: '×{{goalCount}}',
    ownGoal: '{{name}} (autogol)',
    reminder: { title: 'Tra poco: {{homeName}} – {{awayName}}', body: 'Inizio: {{time}}' },
    rescheduled: { title: 'Cambio di programma: {{homeName}} – {{awayName}}', body: 'Inizio: {{time}}' },
    delayed: { title: 'In ritardo: {{homeName}} – {{awayName}}', body: 'Nuovo inizio: {{time}}' },
    postponed: { title: 'Rinviata: {{homeName}} – {{awayName}}', body: 'Ti avvisiamo quando c’è una nuova data.' },
    matchesRescheduled: {
      title_one: '{{count}} partita cambia orario',
      title_many: '{{count}} partite cambiano orario',
      title_other: '{{count}} partite cambiano orario',
      body: 'Guarda in Partite quando e dove.',
    },
    matchesPostponed: {
      title_one: '{{count}} partita rinviata',
      title_many: '{{count}} partite rinviate',
      title_other: '{{count}} partite rinviate',
      body: 'Ti avvisiamo quando ci sono le nuove date.',
    },
    goal: { title: 'Gol! {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}}' },
    result: {
      title: 'Finale: {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}}',
      shootoutTitle:
        'Finale: {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}} ({{homeShootoutScore}}–{{awayShootoutScore}} d.c.r.)',
    },
    forfeit: { title: 'Rinuncia: {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}}' },
    noshow: { title: 'Assenza: {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}}' },
    accessRequested: {
      title: 'Qualcuno chiede l’accesso',
      namedTitle: '{{requesterName}} chiede l’accesso',
      body: 'Apri le richieste per rispondere.',
    },
    withdrawal: { title: '{{teamName}} si è ritirata', body: 'Le partite rimaste sono perse a tavolino.' },
    accessApproved: { title: 'Sei dentro', body: 'Ora puoi seguire partite, risultati e classifica.' },
    accessDenied: { title: 'La richiesta non è stata approvata', body: 'Puoi chiedere di nuovo tra 24 ore.' },
    captaincyClaimed: { title: 'Qualcuno chiede la fascia di {{teamName}}', body: 'Un organizzatore deve confermare.' },
    captaincyConfirmed: {
      title: 'La fascia di {{teamName}} è tua',
      body: 'Invita i compagni dalla pagina della squadra.',
    },
    announcement: { title: 'Comunicato' },
  },
};
