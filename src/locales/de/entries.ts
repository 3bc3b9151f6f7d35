export const entries = {
  recurring: 'Wiederkehrend',
  deleted: '„{{title}}“ gelöscht',
  undo: 'Rückgängig',
  deleteFailed:
    'Der Eintrag ließ sich nicht löschen. Es wurde nichts geändert.',
  undoFailed: 'Der Eintrag ließ sich nicht zurückholen.',
  undoRefused:
    'Der Eintrag ließ sich nicht zurückholen. Sein Buch wurde gelöscht oder hat jetzt eine andere Währung.',
};
