import type { Page } from '@playwright/test';

export interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const PALETTES = [
  { sky: '#9FC3E0', ground: '#8B8374', structure: '#C9C5BB' },
  { sky: '#CBD5DD', ground: '#9A7A54', structure: '#B9612F' },
  { sky: '#7F9BB3', ground: '#5F6064', structure: '#D9B13B' },
  { sky: '#E4D5B7', ground: '#77725F', structure: '#6E7B86' },
];

/** Draws a building frame on a canvas and encodes it as a JPEG or a short WebM video. */
export async function drawSitePicture(
  page: Page,
  paletteIndex = 0,
  mimeType: 'image/jpeg' | 'video/webm' = 'image/jpeg',
): Promise<FilePayload> {
  const bytes = await page.evaluate(
    async ({ palette, floorCount, mimeType }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
      const context = canvas.getContext('2d') as CanvasRenderingContext2D;
      const drawFrame = () => {
        context.fillStyle = palette.sky;
        context.fillRect(0, 0, 1200, 900);
        context.fillStyle = palette.ground;
        context.fillRect(0, 620, 1200, 280);
        context.fillStyle = palette.structure;
        for (let floor = 0; floor < floorCount; floor += 1) {
          context.fillRect(200, 500 - floor * 130, 800, 24);
          for (let x = 220; x < 1000; x += 184) {
            context.fillRect(x, 520 - floor * 130, 24, 130);
          }
        }
      };
      drawFrame();
      const blob = await new Promise<Blob | null>((resolve) => {
        if (mimeType === 'image/jpeg') {
          canvas.toBlob(resolve, mimeType);
          return;
        }
        const recorder = new MediaRecorder(canvas.captureStream(), { mimeType });
        const timer = setInterval(drawFrame, 100);
        recorder.ondataavailable = (event) => resolve(event.data);
        recorder.onstop = () => clearInterval(timer);
        recorder.start();
        setTimeout(() => recorder.stop(), 2000);
      });
      return blob ? [...new Uint8Array(await blob.arrayBuffer())] : [];
    },
    { palette: PALETTES[paletteIndex], floorCount: 1 + (paletteIndex % 3), mimeType },
  );
  return { name: `site.${mimeType.split('/')[1]}`, mimeType, buffer: Buffer.from(bytes) };
}

/** Presses the button that opens a picker, and answers the preview's file chooser. */
export async function chooseFiles(page: Page, buttonName: string, files: FilePayload[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await chooser).setFiles(files);
}

export async function openActivityTab(page: Page, activityName: string, tabName: string) {
  await page.getByRole('searchbox').first().fill(activityName);
  await page
    .getByRole('button', { name: new RegExp(`^${activityName}`) })
    .first()
    .click();
  await page.getByRole('tab', { name: tabName }).click();
}
