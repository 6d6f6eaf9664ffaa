export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize their statements. */
export interface SqliteConnection {
  /** Runs one or more statements without parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqliteService {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** The database must be closed. */
  deleteDatabase(fileName: string): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CryptoService {
  createUuid(): string;
  /** Returns the SHA-256 digest of `text` in base64. */
  hashText(text: string): Promise<string>;
}

export interface AuthSessionService {
  redirectUri: string;
  /** Resolves with the URL that the page redirected to, or null when the user closes the page. */
  openSignInPage(url: string): Promise<string | null>;
}

export interface NetworkState {
  isConnected: boolean;
  isWifi: boolean;
}

export type Unsubscribe = () => void;

export interface NetworkService {
  fetch(request: Request): Promise<Response>;
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface AppStateService {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface LinkOpener {
  /** Resolves with false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
}

export interface HapticsService {
  playConfirmation(): void;
}

export interface AppearanceService {
  /** Sets the scheme of native controls, such as the keyboard and pickers; null follows the system. */
  setColorScheme(scheme: 'light' | 'dark' | null): void;
}

export interface CoreServices {
  sqlite: SqliteService;
  /** Device-only storage: a backup does not carry its values to another phone. */
  secureStore: KeyValueStore;
  preferences: KeyValueStore;
  crypto: CryptoService;
  authSession: AuthSessionService;
  network: NetworkService;
  appState: AppStateService;
  linkOpener: LinkOpener;
  haptics: HapticsService;
  appearance: AppearanceService;
}
