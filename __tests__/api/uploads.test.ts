import { NetworkError } from '@/api/client';
import { uploadFile } from '@/api/uploads';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startEndlessUpload() {
  const controller = new AbortController();
  const upload = jest.fn(
    (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const result = uploadFile(
    { serverAddress: 'https://server.example', token: 'token' },
    { upload },
    { entity: 'attachment', path: 'a.jpg', fields: { id: '1' }, controller, onProgress() {} },
  );
  return { controller, result, request: upload.mock.calls[0][1] };
}

it('aborts a transfer that makes no progress for two minutes', async () => {
  const { result } = startEndlessUpload();

  jest.advanceTimersByTime(120_000);

  await expect(result).rejects.toBeInstanceOf(NetworkError);
});

it('lets a slow transfer continue while it makes progress', () => {
  const { controller, request } = startEndlessUpload();

  for (let minute = 0; minute < 30; minute += 1) {
    jest.advanceTimersByTime(60_000);
    request.onProgress(minute / 30);
  }

  expect(controller.signal.aborted).toBe(false);
});
