export const csvExport = {};
