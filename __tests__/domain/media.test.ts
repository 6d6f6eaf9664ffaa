import {
  getDocumentKind,
  sanitizeFileName,
  validateDuration,
  validateFileSize,
} from '@/domain/media';

const HUNDRED_MEGABYTES = 100 * 1024 * 1024;

it.each([
  [0, 'file_empty'],
  [1, undefined],
  [HUNDRED_MEGABYTES, undefined],
  [HUNDRED_MEGABYTES + 1, 'file_too_large'],
])('validateFileSize(%i) returns the code %s', (sizeBytes, expectedCode) => {
  expect(validateFileSize(sizeBytes)?.code).toBe(expectedCode);
});

it.each([
  ['video', 180.04, undefined],
  ['video', 181, 'video_too_long'],
  ['video', null, undefined],
  ['audio', 600, undefined],
])('validateDuration of %s lasting %s s returns the code %s', (kind, durationSeconds, code) => {
  expect(validateDuration({ kind, durationSeconds })?.code).toBe(code);
});

it.each([
  ['Plan (rev 2).pdf', 'Plan (rev 2).pdf'],
  ['Чертёж.pdf', 'Чертёж.pdf'],
  ['../../etc/passwd', '_.._etc_passwd'],
  ['50%#?.pdf', '50___.pdf'],
  ['..', 'file'],
  [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(56)}.pdf`],
])('sanitizeFileName(%j) returns %j', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

it.each([
  ['https://example.com/plan.pdf', null, 'link'],
  ['HTTP://example.com/Shared Documents/plan.pdf', null, 'link'],
  ['/documents/1/file', 1200, 'file'],
  ['\\\\fileserver\\plans\\a.pdf', null, 'unreachable'],
  ['C:\\plans\\a.pdf', null, 'unreachable'],
  ['file:///etc/passwd', null, 'unreachable'],
  ['javascript:alert(1)', null, 'unreachable'],
  ['', null, 'unreachable'],
])('a document at %j with sizeBytes %s has the kind %s', (url, sizeBytes, expectedKind) => {
  expect(getDocumentKind({ url, sizeBytes })).toBe(expectedKind);
});
