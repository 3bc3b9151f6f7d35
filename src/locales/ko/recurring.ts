export const recurring = {
  frequencies: {
    daily: '매일',
    weekly: '매주',
    biweekly: '2주마다',
    monthly: '매월',
    yearly: '매년',
  },
};
