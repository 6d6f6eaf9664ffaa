import { getDocumentAsync } from 'expo-document-picker';
import { File, mockDisk, mockUpload } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';

import { createNativeDocuments } from '@/services/native/documents';
import { createNativeFiles } from '@/services/native/files';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'temporary' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

// Like the library, the mock throws on a missing parent directory and on deleting a missing entry.
jest.mock('expo-file-system', () => {
  const mockDisk = new Map();
  const mockUpload = jest.fn();

  class Directory {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    create() {
      mockDisk.set(this.uri, 'directory');
    }
    delete() {
      if (!mockDisk.delete(this.uri)) {
        throw new Error(`${this.uri} does not exist`);
      }
    }
  }

  class File extends Directory {
    static downloadFileAsync = jest.fn();
    get parentDirectory() {
      return new Directory(this.uri.replace(/\/[^/]*$/, ''));
    }
    async copy(destination) {
      if (!destination.parentDirectory.exists) {
        throw new Error(`${destination.uri} has no parent directory`);
      }
      mockDisk.set(destination.uri, mockDisk.get(this.uri));
    }
    async move(destination) {
      await this.copy(destination);
      this.delete();
    }
    upload(url, options) {
      return mockUpload(this.uri, url, options);
    }
  }

  const Paths = { document: 'file:///documents', cache: 'file:///cache' };
  return { Directory, File, Paths, UploadType: { MULTIPART: 1 }, mockDisk, mockUpload };
});

const files = createNativeFiles();
const documents = createNativeDocuments();
const request = { url: 'https://server.example/file', headers: { Authorization: 'Bearer token' } };

beforeEach(() => {
  jest.clearAllMocks();
  mockDisk.clear();
  File.downloadFileAsync.mockImplementation(async (_, file) => mockDisk.set(file.uri, 'content'));
});

describe('files', () => {
  it('copies a picked file into a new directory below the document directory', async () => {
    mockDisk.set('file:///cache/picked.jpg', 'content');

    await files.importFile('file:///cache/picked.jpg', 'media/1/image.jpg');

    expect(await files.getUri('media/1/image.jpg')).toBe('file:///documents/media/1/image.jpg');
  });

  it('returns no URI for a missing file', async () => {
    expect(await files.getUri('media/1/image.jpg')).toBeNull();
  });

  it('ignores the deletion of a missing directory', async () => {
    await expect(files.deleteDirectory('media')).resolves.toBeUndefined();
  });

  it('uploads as multipart and returns a failure status to the caller', async () => {
    mockUpload.mockResolvedValue({ status: 413, body: '{}', headers: {} });

    const reply = await files.upload('a.jpg', {
      ...request,
      fields: { id: '1' },
      mime: 'image/png',
    });

    expect(reply).toEqual({ status: 413, body: '{}' });
    expect(mockUpload).toHaveBeenCalledWith(
      'file:///documents/a.jpg',
      request.url,
      expect.objectContaining({
        uploadType: 1,
        fieldName: 'file',
        mimeType: 'image/png',
        parameters: { id: '1' },
        headers: request.headers,
      }),
    );
  });

  it('reports upload progress as a fraction', async () => {
    const onProgress = jest.fn();
    mockUpload.mockImplementation(async (_uri, _url, options) => {
      options.onProgress({ bytesSent: 62, totalBytes: 100 });
      return { status: 201, body: '' };
    });

    await files.upload('a.jpg', { ...request, onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.62);
  });

  it('moves a complete download into the document directory', async () => {
    await files.download('media/1/a.pdf', request);

    expect(mockDisk.get('file:///documents/media/1/a.pdf')).toBe('content');
  });

  it('leaves no partial file when a download fails', async () => {
    File.downloadFileAsync.mockImplementation(async (_, file) => {
      mockDisk.set(file.uri, 'cont');
      throw new Error('Connection reset');
    });

    await expect(files.download('media/1/a.pdf', request)).rejects.toThrow('Connection reset');
    expect(mockDisk.size).toBe(0);
  });
});

describe('documents', () => {
  it('gives a picked file without a mimeType the generic type', async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/a', name: 'a.dwg' }] });

    expect(await documents.pickFile()).toEqual({
      uri: 'file:///cache/a',
      name: 'a.dwg',
      mime: 'application/octet-stream',
    });
  });

  it('returns null when the user cancels the picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documents.pickFile()).toBeNull();
  });

  it('opens a link with nothing but its URL', async () => {
    await documents.openWebPage('https://example.com/a');

    expect(openBrowserAsync.mock.calls).toEqual([['https://example.com/a']]);
  });

  it('shares a download from the cache, whatever its name contains', async () => {
    await documents.shareDownload({ ...request, fileName: '../payroll.csv', mime: 'text/csv' });

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/_payroll.csv', {
      mimeType: 'text/csv',
    });
  });
});
