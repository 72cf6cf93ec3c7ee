export interface CalendarTables {
  calendar_feeds: { user_id: string; token_hash: Buffer; created_at: Date };
}
