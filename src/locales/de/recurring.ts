export const recurring = {
  frequencies: {
    daily: 'Täglich',
    weekly: 'Wöchentlich',
    biweekly: 'Alle 2 Wochen',
    monthly: 'Monatlich',
    yearly: 'Jährlich',
  },
};
