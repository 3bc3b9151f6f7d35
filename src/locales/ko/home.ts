export const home = {
  switchBookHint: '가계부 목록을 열어요',
  emptyTitle: '이달에는 내역이 없어요',
  emptyHint:
    '금액을 입력하고 #태그를 붙여 보세요.\n카테고리는 만들 필요가 없어요.',
  changeCurrency: '{{currency}} · 변경',
  changeCurrencyHint: '이 가계부의 통화를 바꿔요',
  unavailable: '불러올 수 없음',
  comparison: '전월 같은 기간 대비 {{change}}',
};
