export interface PlatformTables {
  rate_limits: { key_hash: Buffer; request_count: number; expires_at: Date };
}
