export const recurring = {
  title: '반복 내역',
  upcoming: '{{book}} · {{month}}에 남은 예정 금액',
  upcomingByType: '수입 {{income}} · 지출 {{expense}}',
  nextInMonth: '{{month}} 예정',
  nextOn: '{{date}} 예정',
  paused: '일시 정지됨',
  emptyTitle: '아직 반복 내역이 없어요',
  emptyHint:
    '월세, 월급, 구독료를 반복으로 설정하면 날짜에 맞춰 {{book}}에 추가돼요.',
  sheetTitle: '반복 내역',
  editHint: '앞으로 추가될 내역에만 적용돼요',
  pause: '일시 정지',
  pauseHint: '다시 시작할 때까지 추가하지 않아요',
  resume: '다시 시작',
  resumeHint: '정지한 기간은 건너뛰고 {{date}}부터 계속돼요',
  frequencies: {
    daily: '매일',
    weekly: '매주',
    biweekly: '2주마다',
    monthly: '매월',
    yearly: '매년',
  },
};
