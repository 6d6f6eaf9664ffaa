import type { AttachmentKind } from '@/domain/records';

export type PermissionName = 'camera' | 'microphone' | 'calendar';

export interface PermissionService {
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows the system prompt if the system still allows one, and resolves to the answer. */
  request(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** `uri` is in the cache, which the system can clear at any time. */
export interface PickedMedia {
  uri: string;
  kind: AttachmentKind;
  mime: string;
  durationSeconds: number | null;
}

/** Each method resolves to an empty array when the user cancels. */
export interface MediaPickerService {
  capture(kind: 'image' | 'video'): Promise<PickedMedia[]>;
  pickFromGallery(): Promise<PickedMedia[]>;
  /** The result of a picker that was open when Android ended the app; returned once. */
  getInterruptedResult(): Promise<PickedMedia[]>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
}

export interface UploadRequest extends DownloadRequest {
  /** Sent before the part named `file`, so that the server can refuse without storing it. */
  fields: Record<string, string>;
  mime: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface UploadReply {
  status: number;
  body: string;
}

/**
 * Every `path` is relative to the app's document directory, whose absolute location changes when
 * iOS updates or restores the app. Store paths, never URIs.
 */
export interface FileService {
  getSizeBytes(uri: string): Promise<number>;
  /** Null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  importFile(sourceUri: string, path: string): Promise<void>;
  /** The names of its subdirectories; empty when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Resolves for every HTTP status; rejects on a network failure or an abort. */
  upload(path: string, request: UploadRequest): Promise<UploadReply>;
  /** Rejects unless the status is 2xx. `path` never holds a partial file. */
  download(path: string, request: DownloadRequest): Promise<void>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  mime: string;
}

export interface DocumentService {
  /** Null when the user cancels. */
  pickFile(): Promise<PickedDocument | null>;
  openWebPage(url: string): Promise<void>;
  /** Opens the system's share sheet, which offers the viewers installed for `mime`. */
  shareFile(uri: string, mime: string): Promise<void>;
  /** Downloads to the cache and opens the share sheet. Rejects unless the status is 2xx. */
  shareDownload(request: DownloadRequest & { fileName: string; mime: string }): Promise<void>;
}

export interface CalendarEvent {
  title: string;
  notes: string;
  startsAt: Date;
  /** The alarm rings this many minutes before `startsAt`. */
  alarmOffsetMinutes: number;
}

/** `local` is a calendar that no account synchronizes. */
export type CalendarKind = 'default' | 'local';

export interface CalendarService {
  /** Null when the event was deleted. */
  getEvent(eventId: string): Promise<Pick<CalendarEvent, 'title' | 'startsAt'> | null>;
  /** Resolves to the event's id. */
  createEvent(event: CalendarEvent, calendarKind: CalendarKind): Promise<string>;
  updateEvent(eventId: string, event: CalendarEvent): Promise<void>;
  /** Does nothing when the event was deleted. */
  deleteEvent(eventId: string): Promise<void>;
}

export interface MediaServices {
  permissions: PermissionService;
  mediaPicker: MediaPickerService;
  files: FileService;
  documents: DocumentService;
  calendar: CalendarService;
}
