export const lock = {
  backspace: '지우기',
  biometrics: '생체 인식으로 잠금 해제',
  systemPrompt: 'Hashpenny 잠금 해제',
  progress: '{{length}}자리 중 {{digitCount}}자리 입력됨',
  currentPasscodeHint: '현재 암호를 입력하세요',
  wrongPasscode_other: '암호가 틀렸어요. {{count, number}}번 남았어요',
  verifyError:
    '암호를 확인하지 못했어요. 저장 공간을 확보한 뒤 다시 시도하세요',
  mismatch: '암호가 서로 달라요',
  saveError: '암호를 저장하지 못했어요',
  noRecovery: '암호를 잊으면 되찾을 수 없어요.',
  unlock: {
    title: '암호 입력',
    hint: 'Hashpenny가 잠겨 있어요',
    failed: '생체 인식에 실패했어요',
    unavailable: '생체 정보가 바뀌었어요. 설정에서 다시 켜세요',
  },
  lockout: {
    title: '시도 횟수 초과',
    hint: '암호를 {{attempts}}번 틀렸어요',
    countdown: '{{seconds}}초 후 다시 시도',
  },
  choose: {
    title: '암호 설정',
    hint: '숫자 {{length}}자리를 두 번 입력하세요',
  },
  repeat: {
    title: '암호 확인',
    hint: '같은 숫자 {{length}}자리를 다시 입력하세요',
  },
  change: { title: '암호 변경', notice: '암호를 변경했어요' },
  disable: { title: '잠금 끄기', notice: '잠금을 껐어요' },
  options: {
    title: '잠금을 켰어요',
    hint: '앱을 시작할 때와 1분 이상 벗어났다가 돌아올 때 암호를 물어봐요.',
    biometricsError: '생체 인식에 실패했어요. 다시 시도하세요',
  },
  recovery: {
    title: '본인 확인',
    hint: '암호를 읽을 수 없어요. 새 휴대폰으로 옮기면 생기는 일이고, 가계부는 그대로 있어요. 휴대폰의 화면 잠금으로 확인한 뒤 새 암호를 설정하세요.',
    action: '화면 잠금으로 확인',
    failed: '화면 잠금을 확인하지 못했어요',
    unavailable:
      '먼저 휴대폰 설정에서 화면 잠금을 설정하세요. 일부 구형 휴대폰은 지문 등록도 필요해요',
  },
};
