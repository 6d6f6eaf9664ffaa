import { METRO_URL } from '@/dev/preview/addresses';

const BUNDLE_URL = `${METRO_URL}/dev/preview/index.bundle?platform=web&dev=true&lazy=true`;

/** Builds the preview once, so that a compile error is reported as such and not as a timeout. */
export default async function buildPreview(): Promise<void> {
  const response = await fetch(BUNDLE_URL);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Metro returned ${response.status} for the preview: ${body.slice(0, 2000)}`);
  }
}
