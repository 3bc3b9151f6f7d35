export const tagManager = {
  search: '태그 검색',
  searchPlaceholder_other: '태그 {{count, number}}개에서 검색',
  clearSearch: '검색어 지우기',
  sortButton: '정렬: {{order}}',
  sortOrders: { usage: '많이 쓴 순', name: '이름순' },
  emptyTitle: '아직 태그가 없어요',
  emptyHint: '내역에 #커피 같은 태그를 붙이면 여기에 나타나요.',
  noMatchTitle: '일치하는 태그가 없어요',
  noMatchHint: '철자를 확인하거나 더 짧게 입력해 보세요.',
  loadError: '태그를 불러오지 못했어요',
  unused: '{{tag}} 태그가 붙은 내역은 없어요.',
  snapshotNote: '먼저 스냅샷을 저장하므로 복원에서 되돌릴 수 있어요.',
  rename: {
    button: '{{tag}} 이름 바꾸기',
    field: '태그 이름',
    notice: '{{tag}} 태그로 이름을 바꿨어요',
  },
  merge: {
    hint: '{{target}} 태그가 이미 있어요. {{source}} 태그를 여기에 합칠 수 있어요.',
    title: '{{target}} 태그에 합칠까요?',
    entries_other:
      '{{source}} 내역 {{count, number}}건이 {{target}} 태그로 옮겨져요(총 {{totalUsage}}).',
    rules_other:
      '반복 내역 {{count, number}}개에 앞으로 {{target}} 태그가 붙어요.',
    movedBudgets_other:
      '예산 {{count, number}}개가 {{target}} 태그로 옮겨져요.',
    sharedBudgets: '한 가계부에 두 태그의 예산이 모두 있으면 한도를 더해요.',
    removal: '그런 다음 {{source}} 태그는 삭제돼요.',
    confirm: '합치기',
    notice: '{{target}} 태그에 합쳤어요',
  },
  delete: {
    button: '{{tag}} 삭제',
    title: '{{tag}} 태그를 삭제할까요?',
    entries_other:
      '내역 {{count, number}}건에서 태그가 빠져요. 내역은 그대로 남아요.',
    rules_other: '반복 내역 {{count, number}}개는 이 태그 없이 계속돼요.',
    budgets_other: '이 태그의 예산 {{count, number}}개는 삭제돼요.',
    notice: '{{tag}} 태그를 삭제했어요',
  },
};
