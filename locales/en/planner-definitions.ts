import { formatNumber } from '@/utils/format-number';

export const codesText = {
  short: 'Codes',
  title: 'Activity codes',
  subtitle: 'Lists that classify activities, such as discipline or area.',
  add: 'Add code type',
  newTitle: 'New code type',
  editTitle: 'Edit code type',
  emptyTitle: 'No code types yet.',
  emptyMessage: 'Add one, and the crew can pick from its values on each activity.',
  values: 'Values',
  valuePreview: (firstValues: string[], count: number): string =>
    count > firstValues.length
      ? `${firstValues.join(', ')} and ${formatNumber(count - firstValues.length)} more`
      : firstValues.join(', ') || 'No values yet',
  newValues: 'New values',
  newValuesHint: 'One value on each line. You can paste a spreadsheet column.',
  addValues: 'Add to the list',
  unused: 'Not used',
  delete: 'Delete code type',
  deleteMessage: 'Its values are deleted with it.',
};

export const udfsText = {
  short: 'Fields',
  title: 'User-defined fields',
  subtitle: 'Extra facts on an activity, such as a permit number.',
  add: 'Add field',
  newTitle: 'New field',
  editTitle: 'Edit field',
  emptyTitle: 'No fields yet.',
  emptyMessage: 'Add one, and the crew can fill it in on each activity.',
  type: 'Type',
  delete: 'Delete field',
  deleteMessage: 'It disappears from every activity.',
};
