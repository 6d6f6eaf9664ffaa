import { fileURLToPath } from 'node:url';

// This module runs from src/ or, bundled, from dist/. Both are one level below the package root.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const PUBLIC_DIRECTORY = fileURLToPath(new URL('../public', import.meta.url));
