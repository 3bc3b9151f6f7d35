export const backup = {
  errors: {
    snapshot: '스냅샷을 먼저 저장하지 못했어요',
    tooLargeHint:
      '백업은 압축 전 {{limit}}MB까지 담을 수 있어요. 바뀐 내용은 없어요.',
  },
};
