export const csvExport = {
  book: '가계부',
  dateRange: '기간',
  fileHint: '어떤 스프레드시트에서도 열려요',
  export: '내보내기',
  exportCount_other: '내역 {{count, number}}건 내보내기',
  noEntries: '이 기간에는 내역이 없어요',
  succeeded: 'CSV 파일을 내보냈어요',
  failedTitle: '파일을 내보내지 못했어요',
};
