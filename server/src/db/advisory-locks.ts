export const MIGRATION_LOCK_KEY = 7_310_001;
export const WRITE_LOCK_KEY = 7_310_002;
export const GEOCODING_LOCK_KEY = 7_310_003;
