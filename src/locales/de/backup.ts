export const backup = {
  errors: {
    snapshot: 'Sicherungspunkt konnte nicht angelegt werden',
    tooLargeHint:
      'Ein Backup fasst ungezippt bis zu {{limit}} MB. Es wurde nichts geändert.',
  },
};
