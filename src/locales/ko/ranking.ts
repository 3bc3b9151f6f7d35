export const ranking = {
  chartTitle: '상위 5개 태그',
  comparisonTitle: {
    month: '상위 5개 · 전월 대비',
    year: '상위 5개 · 전년 대비',
  },
  same: '같음',
  new: '신규',
  barDescription: '{{tag}}: {{amount}}',
  comparedBarDescription: '{{tag}}: {{amount}}, 이전 {{previousAmount}}',
  overlapFootnote:
    '내역의 금액은 각 태그에 전액 반영돼서 비율의 합이 100%를 넘을 수 있어요.',
  emptyTitle: {
    expense: '기록된 지출이 없어요',
    income: '기록된 수입이 없어요',
  },
  emptyPeriodHint: {
    expense: '{{period}} 지출을 추가하면 상위 태그가 여기에 표시돼요.',
    income: '{{period}} 수입을 추가하면 상위 태그가 여기에 표시돼요.',
  },
  emptyBookHint: {
    expense: '지출을 추가하면 상위 태그가 여기에 표시돼요.',
    income: '수입을 추가하면 상위 태그가 여기에 표시돼요.',
  },
};
