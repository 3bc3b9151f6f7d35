export const entries = {
  recurring: '반복 내역',
  deleted: '“{{title}}” 내역을 삭제했어요',
  undo: '실행 취소',
  deleteFailed: '내역을 삭제하지 못했어요. 변경된 내용은 없어요.',
  undoFailed: '내역을 되돌리지 못했어요.',
  undoRefused:
    '내역을 되돌리지 못했어요. 가계부가 삭제되었거나 통화가 바뀌었어요.',
};
