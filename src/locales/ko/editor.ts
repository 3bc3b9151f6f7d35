export const editor = {
  amount: '금액',
  addTag: '태그 추가',
  createTag: '{{tag}} 만들기',
  removeTag: '{{tag}} 빼기',
  tooManyTags: '태그는 내역당 {{maxCount}}개까지 붙일 수 있어요',
  amountErrors: {
    notPositive: '0보다 큰 금액을 입력해 주세요',
    tooLarge: '{{maxAmount}}까지 입력할 수 있어요',
    divisionByZero: '0으로 나눌 수 없어요',
  },
  keys: {
    plus: '더하기',
    minus: '빼기',
    multiply: '곱하기',
    divide: '나누기',
    decimalSeparator: '소수점',
    backspace: '지우기',
    clear: '금액 모두 지우기',
  },
};
