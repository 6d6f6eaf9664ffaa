import { formatCount } from '@/utils/format-number';

export const documentsText = {
  document: 'Document',
  emptyTitle: 'No documents for this activity.',
  emptyMessage: 'Drawings and links that a planner adds appear here.',
  emptyPlannerMessage: 'Upload a drawing or add a link for the crew.',
  uploadFile: 'Upload file',
  addFile: 'Add file',
  addLink: 'Add link',
  linkTitle: 'Title',
  linkAddress: 'Web address',
  linkAddressPlaceholder: 'https://',
  titleRequired: 'Enter a title',
  invalidAddress: 'Enter an address that starts with https:// or http://',
  availableOffline: 'Available offline',
  notDownloaded: 'Not downloaded',
  unreachable: 'A phone cannot open this location. Ask your planner to upload the file.',
  linkFailed: 'No browser on this phone could open this link.',
  pickerFailed: 'The file picker could not be opened.',
  downloadAll: 'Download all',
  downloadAllTitle: 'Work without signal',
  missingFiles: (count: number, size: string): string =>
    `Your open activities have ${formatCount(count, 'file')} (${size}) that this phone does not have yet.`,
  downloadProgress: (index: number, count: number): string =>
    `Downloading ${index + 1} of ${count}`,
  downloadedAll: 'The documents of your open activities are available offline.',
  downloadsFailed: (count: number): string =>
    `${formatCount(count, 'file')} could not be downloaded. Check your connection and try again.`,
  deleteDocument: (title: string): string => `Delete ${title}`,
  deleteTitle: (title: string): string => `Delete “${title}”?`,
};
