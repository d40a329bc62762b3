// A format's name is also its file extension.
export const EXPORT_FORMATS = {
  xlsx: {
    label: 'Spreadsheet',
    mediaType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  pdf: {label: 'PDF', mediaType: 'application/pdf'},
};
