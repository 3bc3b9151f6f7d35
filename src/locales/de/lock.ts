export const lock = {
  backspace: 'Rücktaste',
  biometrics: 'Mit Biometrie entsperren',
  systemPrompt: 'Hashpenny entsperren',
  progress: '{{digitCount}} von {{length}} Ziffern eingegeben',
  currentPasscodeHint: 'Gib deinen aktuellen Code ein',
  wrongPasscode_one: 'Falscher Code. Noch {{count, number}} Versuch',
  wrongPasscode_other: 'Falscher Code. Noch {{count, number}} Versuche',
  verifyError:
    'Der Code ließ sich nicht prüfen. Gib Speicher frei und versuche es erneut',
  mismatch: 'Die Codes stimmen nicht überein',
  saveError: 'Der Code wurde nicht gespeichert',
  noRecovery: 'Ein vergessener Code lässt sich nicht wiederherstellen.',
  unlock: {
    title: 'Code eingeben',
    hint: 'Hashpenny ist gesperrt',
    failed: 'Biometrie hat nicht geklappt',
    unavailable:
      'Die Biometrie wurde geändert. Schalte sie in den Optionen wieder ein',
  },
  lockout: {
    title: 'Zu viele Versuche',
    hint: 'Der Code war {{attempts}}-mal falsch',
    countdown: 'Neuer Versuch in {{seconds}} s',
  },
  choose: {
    title: 'Code festlegen',
    hint: 'Wähle {{length}} Ziffern und wiederhole sie',
  },
  repeat: {
    title: 'Code wiederholen',
    hint: 'Gib dieselben {{length}} Ziffern erneut ein',
  },
  change: { title: 'Code ändern', notice: 'Code geändert' },
  disable: { title: 'Sperre ausschalten', notice: 'Die Sperre ist aus' },
  options: {
    title: 'Die Sperre ist an',
    hint: 'Hashpenny fragt beim Start und nach einer Minute im Hintergrund nach deinem Code.',
    biometricsError: 'Biometrie hat nicht geklappt. Versuche es erneut',
  },
  recovery: {
    title: 'Bist du es?',
    hint: 'Dein Code ist nicht lesbar. Das passiert nach dem Wechsel auf ein neues Handy. Deine Bücher sind sicher. Bestätige mit der Displaysperre und lege dann einen neuen Code fest.',
    action: 'Displaysperre verwenden',
    failed: 'Die Displaysperre wurde nicht bestätigt',
    unavailable:
      'Richte zuerst in den Handy-Einstellungen eine Displaysperre ein. Manche älteren Handys brauchen auch einen Fingerabdruck',
  },
};
